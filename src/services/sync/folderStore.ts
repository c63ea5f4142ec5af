import { createChunkReader } from './chunkReader';
import { chunksNamed } from './chunks';
import { pull } from './pulling';
import { push } from './pushing';
import type { Folder, SyncStore } from './types';

/** The one `SyncStore`. iCloud, Drive, the local copy and the stand-in differ only in their folder. */
export function folderStore(folder: Folder): SyncStore {
  const read = createChunkReader(folder);
  return {
    status: () => folder.status(),
    pull: async (since, at) => pull(read, await folder.list(), since, at),
    push: (records, cursor, options) => push(folder, records, cursor, options),
    remove: (name) => folder.remove(name),
    async reread(name) {
      const result = (await read(chunksNamed([name]))).get(name);
      return typeof result === 'object' ? result : null;
    },
  };
}
