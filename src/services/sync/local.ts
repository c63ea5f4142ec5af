import { Directory, File, Paths } from 'expo-file-system';

import { yieldToUi } from '@/utils/yielding';

import { folderStore } from './folderStore';
import type { SyncStore } from './types';

/** plugins/withCloud.js names this folder in Android's backup rules. */
const FOLDER = 'sync';

/** The copy in the documents folder, which the device's own backup carries to a restored phone. */
export function localStore(): SyncStore | null {
  const directory = new Directory(Paths.document, FOLDER);
  return folderStore({
    // A file on the device alone is never called synced.
    status: async () => 'off',
    list: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    read: (name) => new File(directory, name).text(),
    remove: async (name) => new File(directory, name).delete(),
    async write(name, text) {
      // Writing blocks, so taps get their turn between chunks.
      await yieldToUi();
      const draft = new File(directory, 'draft');
      draft.create({ intermediates: true, overwrite: true });
      draft.write(text);
      await draft.move(new File(directory, name), { overwrite: true });
    },
  });
}
