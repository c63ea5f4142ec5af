import { CloudStorage, CloudStorageErrorCode, CloudStorageProvider } from 'react-native-cloud-storage';

import type { Folder } from './types';

export interface Tokens {
  /** Null when nobody is signed in. */
  get(): Promise<string | null>;
  forget(token: string): Promise<unknown>;
}

/** The library's own 3 s is too short for a full chunk on a poor connection. */
const TIMEOUT_MS = 60_000;

/** The library wraps some of Drive's errors, and passes others on as they are. */
const failure = (error: unknown): { code?: string; status?: number } => Object(error);
const isUnauthorised = (error: unknown): boolean =>
  failure(error).status === 401 || failure(error).code === CloudStorageErrorCode.AUTHENTICATION_FAILED;

/** Drive's app folder, which only this app can see. `status` fetches the token that the calls after it use. */
export function driveFolder(tokens: Tokens, timeout = TIMEOUT_MS): Folder {
  const drive = new CloudStorage(CloudStorageProvider.GoogleDrive, { timeout });
  let accessToken: string | null = null;

  async function call<T>(request: () => Promise<T>): Promise<T> {
    try {
      return await request();
    } catch (error) {
      // Only the next round takes a new token, because it starts by checking whose account this is.
      if (accessToken && isUnauthorised(error)) await tokens.forget(accessToken);
      throw error;
    }
  }

  return {
    async status() {
      accessToken = await tokens.get();
      drive.setProviderOptions({ accessToken });
      return accessToken ? 'ok' : 'off';
    },
    list: () => call(() => drive.readdir('/')),
    read: (name) =>
      call(() => drive.readFile(name)).catch((error: unknown) => {
        if (failure(error).code === CloudStorageErrorCode.FILE_NOT_FOUND) return null;
        throw error;
      }),
    write: (name, text) => call(() => drive.writeFile(name, text)),
    remove: (name) => call(() => drive.unlink(name)),
  };
}
