import { useEngine } from '@/store/app';
import { useClock } from '@/store/clock';

/** Tasks and steps finished today. */
export function useBloomCount(): number {
  const today = useClock((now) => now.day);
  return useEngine(({ data }) => data.bloom[today] ?? 0);
}
