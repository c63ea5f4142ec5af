import { GoogleSignin } from '@react-native-google-signin/google-signin';
import Constants from 'expo-constants';

import { driveFolder } from './drive';
import { folderStore } from './folderStore';
import type { Cloud } from './types';

const APP_FOLDER_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

/** The library gives this failure no code of its own. */
const CONSENT_DECLINED = /Failed authentication recovery/;

async function currentToken(): Promise<string | null> {
  if (!GoogleSignin.hasPreviousSignIn()) return null;
  const { data } = await GoogleSignin.signInSilently();
  if (!data) return null;
  try {
    return (await GoogleSignin.getTokens()).accessToken;
  } catch (error) {
    if (!CONSENT_DECLINED.test(String(error))) throw error;
    // Once access is revoked, every `getTokens` opens the consent screen. Declining it therefore turns sync off.
    await GoogleSignin.signOut();
    return null;
  }
}

/** Being signed in is the opt-in. A build whose publisher registered no OAuth client has no cloud. */
export function platformCloud(): Cloud | null {
  if (!Constants.expoConfig?.extra?.driveSync) return null;
  GoogleSignin.configure({ scopes: [APP_FOLDER_SCOPE] });
  return {
    name: 'drive',
    store: folderStore(driveFolder({ get: currentToken, forget: GoogleSignin.clearCachedAccessToken })),
    optIn: {
      async turnOn() {
        await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
        await GoogleSignin.signIn();
      },
      turnOff: async () => void (await GoogleSignin.signOut()),
    },
  };
}
