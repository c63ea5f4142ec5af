import { getNetworkStateAsync } from 'expo-network';
import { CloudStorage, CloudStorageProvider } from 'react-native-cloud-storage';

import { folderStore } from './folderStore';
import type { Cloud } from './types';

/** How iCloud lists a file that it has not downloaded. */
const PLACEHOLDER = /^\.(.+)\.icloud$/;

export function platformCloud(): Cloud | null {
  const icloud = new CloudStorage(CloudStorageProvider.ICloud);
  const store = folderStore({
    async status() {
      if (!(await icloud.isCloudAvailable())) return 'off';
      // The container takes writes in airplane mode too, which is not yet being synced.
      return (await getNetworkStateAsync()).isConnected ? 'ok' : 'pending';
    },
    list: async () => (await icloud.readdir('/')).map((name) => name.replace(PLACEHOLDER, '$1')),
    read: (name) =>
      icloud.readFile(name).catch(async () => {
        // Which of its two names iCloud answers to differs between versions of iOS.
        await Promise.allSettled([icloud.triggerSync(name), icloud.triggerSync(`.${name}.icloud`)]);
        return null;
      }),
    write: (name, text) => icloud.writeFile(name, text),
    remove: (name) => icloud.unlink(name),
  });
  return { name: 'icloud', store };
}
