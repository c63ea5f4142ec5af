import { getNetworkStateAsync } from 'expo-network';
import { CloudKVStorage, CloudStorage, CloudStorageProvider } from 'react-native-cloud-storage';

import type { Folder } from './types';

/** How iCloud lists a file that it has not downloaded. */
const PLACEHOLDER = /^\.(.+)\.icloud$/;

/** Of the key-value store's 1 MB. The rest is left for names, and for what other devices write meanwhile. */
const INDEX_BYTES = 768 * 1024;

/**
 * The library lists only what is on this device's disk and runs no metadata query, so another device's files may never
 * appear (react-native-cloud-storage issue 82). Each file therefore has an entry in iCloud's key-value store too, which
 * iOS delivers unasked. The entry carries the file's text while there is room, and otherwise only its name.
 */
export function icloudFolder(): Folder {
  const files = new CloudStorage(CloudStorageProvider.ICloud);
  const index = new CloudKVStorage(CloudStorageProvider.ICloud);

  const requestDownload = (...paths: string[]): Promise<unknown> =>
    Promise.allSettled(paths.map((path) => files.triggerSync(path)));

  async function addToIndex(name: string, text: string): Promise<void> {
    const used = Object.values(await index.getAllItems()).reduce((bytes, { length }) => bytes + length, 0);
    // No file takes over half of what is free, so there is room for everyday changes after a long history.
    await index.setItem(name, text.length <= (INDEX_BYTES - used) / 2 ? text : '');
    await index.sync();
  }

  return {
    async status() {
      if (!(await files.isCloudAvailable())) return 'off';
      // The container takes writes in airplane mode too, and those are not synced yet.
      return (await getNetworkStateAsync()).isConnected ? 'ok' : 'pending';
    },
    async list() {
      await Promise.all([requestDownload('/'), index.sync()]);
      const onDisk = (await files.readdir('/')).map((name) => name.replace(PLACEHOLDER, '$1'));
      return [...onDisk, ...(await index.getAllKeys())];
    },
    read: async (name) =>
      (await index.getItem(name)) ||
      files.readFile(name).catch(async () => {
        // Which of its two names iCloud answers to differs between versions of iOS.
        await requestDownload(name, `.${name}.icloud`);
        return null;
      }),
    async write(name, text) {
      await files.writeFile(name, text);
      // A full key-value store must not stop the files themselves.
      await addToIndex(name, text).catch(() => {});
    },
    async remove(name) {
      await index.removeItem(name);
      for (const path of [name, `.${name}.icloud`]) if (await files.exists(path)) await files.unlink(path);
    },
  };
}
