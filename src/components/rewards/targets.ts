import { createContext, type RefObject, use, useEffect, useRef } from 'react';
import type { View } from 'react-native';

export type Target = 'xp' | 'coins' | 'bloom' | 'companion';
/** The latest to be mounted counts, as when Today's strip takes over from its header. */
export type Targets = Record<Target, View[]>;

/** Where on this screen each part of a reward flies to. */
export const TargetsContext = createContext<Targets | null>(null);

function register(views: View[], view: View): () => void {
  views.push(view);
  return () => void views.splice(views.indexOf(view), 1);
}

export function useTarget(target: Target): RefObject<View | null> {
  const views = use(TargetsContext)?.[target];
  const ref = useRef<View>(null);
  useEffect(() => (views && ref.current ? register(views, ref.current) : undefined), [views]);
  return ref;
}
