import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Directory, Paths } from 'expo-file-system';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { SyncSection } from '@/components/settings/SyncSection';
import { finishOnboarding, profileOf } from '@/domain/profile/profile';
import { platformCloud } from '@/services/sync/cloud';
import { localStore } from '@/services/sync/local';
import { recordStore } from '@/store/records/recordStore';
import { createSync } from '@/store/sync/createSync';
import { deviceSync, restoreIfNew } from '@/store/sync/sync';
import { loadApp } from '@/store/ui/locale';
import { clearToast, useToast } from '@/store/ui/toast';

import { startPhone } from '../support/syncing';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: { driveSync: true } } } }));

const icloud = jest.requireMock('react-native-cloud-storage/dist/commonjs/specs/NativeCloudStorageCloudKitIOS');
const { account } = jest.requireMock('@react-native-google-signin/google-signin');

const SENTENCE = 'Sync off — data stays on this device';

beforeAll(loadApp);
afterEach(clearToast);

test('a phone restored from a device backup opens with its data, past onboarding', async () => {
  const old = await startPhone();
  old.dispatch(finishOnboarding, 'Momo', 3);
  old.add('水やり');
  const oldSync = createSync(old.recordStore, { local: localStore(), cloud: null });
  await oldSync.run();
  expect(oldSync.state.getState().status).toBe('off');
  expect(new Directory(Paths.document, 'sync').list()).toHaveLength(1);

  await restoreIfNew();
  expect(profileOf(recordStore.store.getState().data).settings).toMatchObject({ onboarded: true, bloomTarget: 3 });
  expect((await recordStore.changes(0, false)).records).toHaveLength((await old.stored()).length);
});

if (Platform.OS === 'ios') {
  test('Settings says Synced with iCloud, Pending in airplane mode, and Off when signed out', async () => {
    icloud.isCloudAvailable.mockResolvedValue(true);
    render(<SyncSection />);
    await act(deviceSync.run);
    expect(screen.getByTestId('sync-status')).toHaveTextContent(/Synced/);
    expect(screen.getByText(/^Last synced/)).toBeTruthy();
    getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false });
    await act(deviceSync.run);
    expect(screen.getByTestId('sync-status')).toHaveTextContent(new RegExp(`Pending${SENTENCE}`));
    icloud.isCloudAvailable.mockResolvedValueOnce(false);
    await act(deviceSync.run);
    expect(screen.getByTestId('sync-status')).toHaveTextContent(new RegExp(`Off${SENTENCE}`));
  });
} else {
  test('Drive is off, and Google is not asked, until the user turns it on', async () => {
    render(<SyncSection />);
    await act(deviceSync.run);
    expect(screen.getByTestId('sync-status')).toHaveTextContent(new RegExp(`Off${SENTENCE}`));
    expect(GoogleSignin.signInSilently).not.toHaveBeenCalled();
    expect(GoogleSignin.configure).toHaveBeenCalledWith({ scopes: ['https://www.googleapis.com/auth/drive.appdata'] });

    GoogleSignin.signIn.mockRejectedValueOnce(new Error('DEVELOPER_ERROR'));
    fireEvent.press(screen.getByRole('switch', { checked: false }));
    await waitFor(() => expect(useToast.getState().toast.text).toMatch(/nothing was changed/));

    GoogleSignin.signInSilently.mockRejectedValueOnce(new Error('NETWORK_ERROR'));
    fireEvent.press(screen.getByRole('switch', { checked: false }));
    await screen.findByText('Pending');

    fireEvent.press(screen.getByRole('switch', { checked: true }));
    await screen.findByText('Off');
  });

  test('after access is revoked, cancelling the consent screen turns sync off, and it does not open again', async () => {
    Object.assign(account, { signedIn: true, revoked: true });
    // The screen takes the app out of the foreground and back, and each of those starts a round.
    account.showConsent.mockImplementationOnce(async () => {
      void deviceSync.pause();
      void deviceSync.resume();
      return false;
    });
    await deviceSync.resume();
    await deviceSync.pause();
    expect(account.showConsent).toHaveBeenCalledTimes(1);
    expect(deviceSync.state.getState().status).toBe('off');
  });

  test('agreeing on that screen, or having no network, leaves sync on', async () => {
    Object.assign(account, { signedIn: true, revoked: true });
    const { store } = platformCloud();
    account.showConsent.mockResolvedValueOnce(true);
    expect(await store.status()).toBe('ok');
    jest.spyOn(GoogleSignin, 'getTokens').mockRejectedValueOnce(new Error('NetworkError'));
    await expect(store.status()).rejects.toThrow('NetworkError');
    expect(account.signedIn).toBe(true);
  });

  test('a build with no OAuth client has no cloud', () => {
    Constants.expoConfig.extra.driveSync = false;
    expect(platformCloud()).toBeNull();
  });
}
