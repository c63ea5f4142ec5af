const { cpSync } = require('node:fs');
const { join } = require('node:path');

const { withDangerousMod, withEntitlementsPlist, withPlugins, withProjectBuildGradle } = require('expo/config-plugins');

const NOTIFEE_REPOSITORY = `
allprojects {
  repositories {
    maven { url "$rootDir/../node_modules/@notifee/react-native/android/libs" }
  }
}
`;

/** notifee's Android core is in its npm package and in no public repository. */
const withNotifeeRepository = (config) =>
  withProjectBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(NOTIFEE_REPOSITORY)) mod.modResults.contents += NOTIFEE_REPOSITORY;
    return mod;
  });

const withStatusBarIcon = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      cpSync(
        join(projectRoot, 'assets/icons/notification.png'),
        join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/ic_notification.png'),
      );
      return mod;
    },
  ]);

/** expo-widgets adds the push entitlement even with push switched off. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

module.exports = (config) => withPlugins(config, [withNotifeeRepository, withStatusBarIcon, withoutPush]);
