import { recordStore } from '@/store/records/recordStore';
import { readNow } from '@/store/time/clock';

import { useDebouncedRefresh } from '@/hooks/root/useDebouncedRefresh';

const keep = (): Promise<void> => recordStore.keepGlimpse(readNow());

export function useGlimpse(): void {
  useDebouncedRefresh(keep);
}
