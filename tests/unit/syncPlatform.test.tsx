import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Directory, Paths } from 'expo-file-system';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { SyncSection } from '@/components/settings/SyncSection';
import { finishOnboarding, profileOf } from '@/domain/profile/profile';
import { platformCloud } from '@/services/sync/cloud';
import { newCursor } from '@/services/sync/folderStore';
import { localStore } from '@/services/sync/local';
import { recordStore } from '@/store/records/recordStore';
import { createSync } from '@/store/sync/createSync';
import { deviceSync, restoreIfNew } from '@/store/sync/sync';
import { loadApp } from '@/store/ui/locale';
import { clearToast, useToast } from '@/store/ui/toast';

import { startPhone } from '../support/syncing';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: { driveSync: true } } } }));

const icloud = jest.requireMock('react-native-cloud-storage/dist/commonjs/specs/NativeCloudStorageCloudKitIOS');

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
  test('an iCloud file that is not downloaded is asked for, and read once it has come', async () => {
    const { store } = platformCloud();
    const sender = await startPhone();
    sender.add('From the iPad');
    await store.push(await sender.stored(), newCursor(), true);
    const [[name, text]] = icloud.files;
    icloud.files.set(`.${name}.icloud`, text).delete(name);

    const first = await store.pull(newCursor());
    expect(first).toMatchObject({ records: [], unread: [name] });
    expect(await store.pull(first.cursor)).toMatchObject({ records: [{ title: 'From the iPad' }], unread: [] });
  });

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

    GoogleSignin.signIn.mockImplementationOnce(async () => GoogleSignin.hasPreviousSignIn.mockReturnValue(true));
    GoogleSignin.signInSilently.mockRejectedValue(new Error('NETWORK_ERROR'));
    fireEvent.press(screen.getByRole('switch', { checked: false }));
    await screen.findByText('Pending');

    GoogleSignin.signOut.mockImplementationOnce(async () => GoogleSignin.hasPreviousSignIn.mockReturnValue(false));
    fireEvent.press(screen.getByRole('switch', { checked: true }));
    await screen.findByText('Off');
  });

  test('a build with no OAuth client has no cloud', () => {
    Constants.expoConfig.extra.driveSync = false;
    expect(platformCloud()).toBeNull();
  });
}
