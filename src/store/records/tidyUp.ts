import { removeOfferedFiles } from '@/services/backup/file';
import { readNow } from '@/store/time/clock';

import { recordStore } from './recordStore';

/** The housekeeping that follows a start and each new day. Whatever fails is tried again the next time. */
export async function tidyUp(): Promise<void> {
  await Promise.allSettled([
    recordStore.eraseExpired(readNow().at),
    recordStore.archive(),
    Promise.resolve().then(removeOfferedFiles),
  ]);
}
