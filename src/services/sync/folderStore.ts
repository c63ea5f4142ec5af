import { newId } from '@/domain/records/ids';

import { pull } from './pulling';
import { push } from './pushing';
import type { Cursor, Folder, SyncStore } from './types';

export const newCursor = (): Cursor => ({ writer: newId().slice(-12), read: [], heard: {}, spoilt: [], astray: [] });

/** Every version of `SyncStore` is this one, over a folder of its own kind. */
export function folderStore(folder: Folder): SyncStore {
  const tooNew = new Set<string>();
  return {
    status: () => folder.status(),
    pull: (since) => pull(folder, since, tooNew),
    push: (records, cursor, whole) => push(folder, records, cursor, whole),
  };
}
