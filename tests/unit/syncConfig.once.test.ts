import { execFileSync } from 'node:child_process';

const introspect = (DRIVE_SYNC) =>
  JSON.parse(
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', APP_ID: 'org.example.gentle', DRIVE_SYNC },
      encoding: 'utf8',
      maxBuffer: Infinity,
    }),
  );

test('the iCloud container is private, Android’s backup has rules, and Drive is off by default', () => {
  const { ios, extra, _internal } = introspect('');
  expect(ios.entitlements['com.apple.developer.ubiquity-container-identifiers']).toEqual(['iCloud.org.example.gentle']);
  expect(ios.entitlements['com.apple.developer.ubiquity-kvstore-identifier']).toMatch(/CFBundleIdentifier/);
  expect(ios.infoPlist.NSUbiquitousContainers).toEqual({
    'iCloud.org.example.gentle': expect.objectContaining({ NSUbiquitousContainerIsDocumentScopePublic: false }),
  });
  expect(_internal.modResults.android.manifest.manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'true',
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  expect(extra.driveSync).toBe(false);
});

test('DRIVE_SYNC=1 offers Drive', () => {
  expect(introspect('1').extra.driveSync).toBe(true);
});
