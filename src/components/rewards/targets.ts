import { createContext, use, type RefObject } from 'react';
import type { View } from 'react-native';

export type Target = 'xp' | 'coins' | 'bloom' | 'companion';
export type Targets = Record<Target, RefObject<View | null>>;

/** Where on this screen each part of a reward flies to. */
export const TargetsContext = createContext<Targets | null>(null);

export const useTarget = (target: Target): RefObject<View | null> | undefined => use(TargetsContext)?.[target];
