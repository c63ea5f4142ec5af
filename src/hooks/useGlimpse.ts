import { engine } from '@/store/app';
import { readNow } from '@/store/clock';

import { useKeptInStep } from './useKeptInStep';

const keep = (): Promise<void> => engine.keepGlimpse(readNow());

export function useGlimpse(): void {
  useKeptInStep(keep);
}
