// Google's module throws on import without its native half. Here nobody is signed in until a test says so.
jest.mock('@react-native-google-signin/google-signin', () => {
  const account = { signedIn: false, revoked: false, showConsent: jest.fn(async () => false) };
  return {
    account,
    GoogleSignin: {
      configure: jest.fn(),
      hasPlayServices: jest.fn(async () => true),
      hasPreviousSignIn: () => account.signedIn,
      signIn: jest.fn(async () => {
        Object.assign(account, { signedIn: true, revoked: false });
        return { type: 'success', data: {} };
      }),
      // It answers from the phone's cache, which does not know that access was revoked.
      signInSilently: jest.fn(async () =>
        account.signedIn ? { type: 'success', data: {} } : { type: 'noSavedCredentialFound', data: null },
      ),
      signOut: async () => void (account.signedIn = false),
      // As in RNGoogleSigninModule.java: every call for a revoked account opens the consent screen.
      async getTokens() {
        if (account.revoked && !(await account.showConsent())) {
          const message = 'Failed authentication recovery attempt, probably user-rejected.';
          throw Object.assign(new Error(message), { code: 'getTokens' });
        }
        account.revoked = false;
        return { accessToken: 'ada/0' };
      },
      clearCachedAccessToken: jest.fn(async () => null),
    },
  };
});

// The native halves of the iCloud library, as its Swift source behaves. `files` is one device's disk: another device's
// files are neither listed nor downloadable until a test puts them there. Nobody is signed in here either.
jest.mock('react-native-cloud-storage/dist/commonjs/specs/NativeCloudStorageCloudKitIOS', () => {
  const disk = {
    files: new Map(),
    isCloudAvailable: jest.fn(async () => false),
    listFiles: async () => ['Documents', ...disk.files.keys()],
    fileExists: async (name) => disk.files.has(name),
    createFile: async (name, text) => void disk.files.set(name, text),
    readFile: async (name) => disk.files.get(name) ?? Promise.reject({ code: 'ERR_FILE_NOT_FOUND' }),
    deleteFile: async (name) => disk.files.delete(name) || Promise.reject({ code: 'ERR_DELETE_ERROR' }),
    async triggerSync(name) {
      if (!disk.files.has(name)) throw { code: 'ERR_FILE_NOT_DOWNLOADABLE' };
      disk.files.set(name.slice(1, -'.icloud'.length), disk.files.get(name)).delete(name);
    },
  };
  return disk;
});

jest.mock('react-native-cloud-storage/dist/commonjs/specs/NativeCloudStorageKVStoreIOS', () => {
  const items = new Map();
  return {
    items,
    kvGetItem: async (key) => items.get(key) ?? null,
    kvSetItem: async (key, value) => void items.set(key, value),
    kvRemoveItem: async (key) => void items.delete(key),
    kvGetAllKeys: async () => [...items.keys()],
    kvGetAllItems: async () => [...items].map(([key, value]) => ({ key, value })),
    kvSync: async () => true,
  };
});

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })) }));
