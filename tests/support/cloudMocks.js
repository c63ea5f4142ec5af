// Google's module throws on import without its native half. Here nobody is signed in until a test says so.
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(async () => true),
    hasPreviousSignIn: jest.fn(() => false),
    signIn: jest.fn(async () => ({ type: 'cancelled', data: null })),
    signInSilently: jest.fn(async () => ({ type: 'noSavedCredentialFound', data: null })),
    signOut: jest.fn(async () => null),
    getTokens: jest.fn(),
    clearCachedAccessToken: jest.fn(async () => null),
  },
}));

// The native half of the iCloud library, as its Swift source behaves. Nobody is signed in here either.
jest.mock('react-native-cloud-storage/dist/commonjs/specs/NativeCloudStorageCloudKitIOS', () => {
  const files = new Map();
  return {
    files,
    isCloudAvailable: jest.fn(async () => false),
    listFiles: async () => ['Documents', ...files.keys()],
    createFile: async (name, text) => void files.set(name, text),
    readFile: async (name) => files.get(name) ?? Promise.reject({ code: 'ERR_FILE_NOT_FOUND' }),
    async triggerSync(name) {
      if (!files.has(name)) throw { code: 'ERR_FILE_NOT_DOWNLOADABLE' };
      files.set(name.slice(1, -'.icloud'.length), files.get(name)).delete(name);
    },
  };
});

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })) }));
