const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod, withInfoPlist } = require('expo/config-plugins');
const withCloudStorage = require('react-native-cloud-storage/app.plugin').default;

/** Only this folder is backed up. The database is not, so a restored phone gets no entitlement and a new writer name. */
const INCLUDE = '<include domain="file" path="sync" />';

const RULES = {
  // Android 11 and older.
  backup_rules: `<full-backup-content>${INCLUDE}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${INCLUDE}</cloud-backup>
  <device-transfer>${INCLUDE}</device-transfer>
</data-extraction-rules>`,
};

function withBackupRules(config) {
  config = withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      for (const [name, rules] of Object.entries(RULES)) {
        writeFileSync(join(folder, `${name}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`);
      }
      return mod;
    },
  ]);
  return withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });
}

/** The library's plugin shows the container in Files. Mods run last to first, so this one is added ahead of it. */
function withPrivateICloud(config) {
  config = withInfoPlist(config, (mod) => {
    for (const container of Object.values(mod.modResults.NSUbiquitousContainers)) {
      container.NSUbiquitousContainerIsDocumentScopePublic = false;
    }
    return mod;
  });
  return withCloudStorage(config, { enableKeyValueStorage: true });
}

/** Google knows an Android app by its package and signature, so sign-in needs no id and no plugin, only this switch. */
const withDriveSwitch = (config) => ({
  ...config,
  extra: { ...config.extra, driveSync: process.env.DRIVE_SYNC === '1' },
});

module.exports = (config) => withBackupRules(withPrivateICloud(withDriveSwitch(config)));
