import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { LANGUAGES } from '@/locales/languages';

import gallery from '../../plugins/gallery.json';
import { QUIET_EXPO } from '../support/widgetRuntime';

const scratch = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path) => readFileSync(join(scratch, path), 'utf8');
const all = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);
const MAIN = 'android/app/src/main';

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'plugins', 'assets/icons', 'assets/widgets']) {
    cpSync(name, join(scratch, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(scratch, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: scratch,
    env: { ...process.env, ...QUIET_EXPO, APP_ID: 'org.example.gentle' },
    stdio: 'pipe',
  });
}, 300_000);
afterAll(() => rmSync(scratch, { recursive: true }));

/** The packages whose native code goes into a platform's build, as Expo's autolinker tells Gradle and CocoaPods. */
function linked(platform) {
  const autolinker = require.resolve('expo-modules-autolinking/bin/expo-modules-autolinking.js');
  const ask = (command) => JSON.parse(execFileSync(process.execPath, [autolinker, command, '-p', platform, '--json']));
  const expoModules = ask('resolve').modules.map(({ packageName }) => packageName);
  return [...expoModules, ...Object.keys(ask('react-native-config').dependencies)];
}
const LINKED = { ios: linked('ios'), android: linked('android') };

/** These files of every package that is linked on Android, as one text. */
const ofAndroidLibraries = (...files) =>
  LINKED.android
    .flatMap((name) => files.map((file) => join('node_modules', name, 'android', file)))
    .filter((path) => existsSync(path))
    .map(read)
    .join('\n');

test('native packages are at the versions that Expo pins, since a precompiled one out of step stops iOS at launch', () => {
  const pinned = JSON.parse(read('node_modules/expo/bundledNativeModules.json'));
  const versionOf = (name) => JSON.parse(read(`node_modules/${name}/package.json`)).version;
  const names = [...new Set([...LINKED.ios, ...LINKED.android])].filter((name) => pinned[name]);
  const { satisfies } = createRequire(require.resolve('expo-build-properties'))('semver');
  expect(names.filter((name) => !satisfies(versionOf(name), pinned[name]))).toEqual([
    '@react-native-async-storage/async-storage',
  ]);
});

describe('iOS', () => {
  test('the app has the scene life cycle that iOS 27 requires, and links still reach React Native', () => {
    const delegate = read('ios/GentleDoList/AppDelegate.swift');
    const info = read('ios/GentleDoList/Info.plist');
    const [sceneDelegate] = all(info, /UISceneDelegateClassName<\/key>\s*<string>(\w+)</g);
    const theirs = read('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift');
    expect(theirs).toContain(`@objc(${sceneDelegate})`);
    expect(delegate).toContain('class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider {');
    expect(delegate).not.toMatch(/startReactNative|UIWindow\(/);

    expect(theirs).toMatch(/connectionOptions\.urlContexts\.forEach[^]+openURLContexts/);
    expect(delegate).toContain('RCTLinkingManager.application(app, open: url, options: options)');
    expect(info).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>gentledolist</);
  });

  test('a launch with no scene, for a reminder’s button, still starts React Native', () => {
    expect(read('ios/GentleDoList/AppDelegate.swift')).toMatch(
      /reactNativeFactory = factory[^]+connectedScenes\.isEmpty \{\s+factory\.rootViewFactory\.initializeReactHost\(/,
    );
    // Nothing compiles that call here, so this holds React Native to the method that it names.
    const factory = 'node_modules/react-native/Libraries/AppDelegate/RCTRootViewFactory';
    expect(read(`${factory}.h`)).toMatch(
      /initializeReactHostWithLaunchOptions:.+\s+bundleConfiguration:.+\s+devMenuConfiguration:[^:]+;/,
    );
    expect(read(`${factory}.mm`)).toMatch(
      /\(void\)createReactHostIfNeeded:[^{]+\{\s+if \(self\.reactHost\) \{\s+return;/,
    );
  });

  test('the widget target has the widget, the live activity and the app’s own group', () => {
    const project = read('ios/GentleDoList.xcodeproj/project.pbxproj');
    expect(project).toContain('ExpoWidgetsTarget.appex in Embed Foundation Extensions');
    expect(project).toContain('PRODUCT_BUNDLE_IDENTIFIER = "org.example.gentle.widgets"');
    expect(read('ios/ExpoWidgetsTarget/index.swift')).toMatch(/TodayWidget\(\)\s+WidgetLiveActivity\(\)/);
    for (const target of ['GentleDoList', 'ExpoWidgetsTarget']) {
      expect(read(`ios/${target}/${target}.entitlements`)).toMatch(
        /application-groups<\/key>\s*<array>\s*<string>group\.org\.example\.gentle</,
      );
    }
    expect(read('ios/GentleDoList/Info.plist')).toMatch(/NSSupportsLiveActivities<\/key>\s*<true\/>/);
  });

  test('there is no push entitlement, no background mode and no permission of ours to explain', () => {
    const info = read('ios/GentleDoList/Info.plist');
    expect(read('ios/GentleDoList/GentleDoList.entitlements')).not.toContain('aps-environment');
    expect(info).not.toContain('UIBackgroundModes');
    // The development launcher's, which a build phase of its own strips from a release.
    expect(all(info, /<key>(\w+UsageDescription)</g)).toEqual(['NSLocalNetworkUsageDescription']);
  });

  test('the gallery’s words are in the extension in every language', () => {
    const { strings } = JSON.parse(read('ios/ExpoWidgetsTarget/Localizable.xcstrings'));
    const shown = all(read('ios/ExpoWidgetsTarget/TodayWidget.swift'), /(?:DisplayName|description)\("(.+)"\)/g);
    expect(shown).toHaveLength(2);
    for (const english of shown) {
      expect(Object.keys(strings[english].localizations).map((tag) => tag.slice(0, 2))).toEqual(LANGUAGES);
    }
    expect(read('ios/GentleDoList.xcodeproj/project.pbxproj')).toMatch(
      /files = \(\s+\w+ \/\* Localizable.xcstrings in Resources \*\/,\s+\);/,
    );
  });
});

describe('Android', () => {
  test('expo-widgets is linked on iOS alone, since its Glance would duplicate WorkManager’s classes', () => {
    expect(LINKED.ios).toContain('expo-widgets');
    expect(LINKED.android).toContain('react-native-android-widget');
    expect(LINKED.android).not.toContain('expo-widgets');
    const gradle = ofAndroidLibraries('build.gradle', 'build.gradle.kts');
    expect(new Set(all(gradle, /androidx\.(?:work|glance):([\w-]+)/g))).toEqual(new Set(['work-runtime']));
  });

  test('both widgets have a private receiver, a class, a periodic update and translated names', () => {
    const manifest = read(`${MAIN}/AndroidManifest.xml`);
    const names = all(manifest, /<receiver android:name="\.widget\.(\w+)" android:exported="false"/g);
    expect(names).toEqual(['Bloom', 'Tasks']);
    for (const name of names) {
      expect(read(`${MAIN}/java/org/example/gentle/widget/${name}.java`)).toContain('extends RNWidgetProvider');
      const provider = read(`${MAIN}/res/xml/widgetprovider_${name.toLowerCase()}.xml`);
      expect(provider).toContain('updatePeriodMillis="1800000"');
      for (const string of all(manifest + provider, /@string\/(widget_\w+)/g)) {
        for (const tag of Object.keys(gallery)) {
          const folder = tag === 'en' ? 'values' : `values-b+${tag.replace('-', '+')}`;
          expect(read(`${MAIN}/res/${folder}/strings.xml`)).toContain(`<string name="${string}">`);
        }
      }
    }
  });

  test('the widgets’ pictures are served by our guarded provider, in place of the library’s open one', () => {
    const library = 'node_modules/react-native-android-widget/android/src/main';
    const providers = (path) => all(read(path), /<provider\s+([^>]+?)\s*\/>/g).map((it) => it.replace(/\s+/g, ' '));
    const address = 'android:authorities="${applicationId}.rnwidget.imageprovider" android:exported="true"';
    expect(providers(`${library}/AndroidManifestNew.xml`)).toEqual([
      `android:name=".RNWidgetImageProvider" ${address}`,
    ]);
    expect(providers(`${MAIN}/AndroidManifest.xml`)).toEqual([
      'android:name="com.reactnativeandroidwidget.RNWidgetImageProvider" tools:node="remove"',
      `android:name="app.gentledolist.widget.PrivatePictures" ${address}`,
    ]);
    expect(read(`${MAIN}/AndroidManifest.xml`)).toMatch(/<queries>[^]+category\.HOME[^]+<\/queries>/);
    expect(read(`${MAIN}/java/app/gentledolist/widget/PrivatePictures.java`)).toMatch(
      /^package app\.gentledolist\.widget;[^]+class PrivatePictures extends RNWidgetImageProvider/,
    );
    // A later version that opened files in another method would get past the guard.
    const theirs = read(`${library}/java/com/reactnativeandroidwidget/RNWidgetImageProvider.java`);
    expect(all(theirs, /public \w+ (open\w+|call)\(/g)).toEqual(['openFile']);
  });

  test('notifee’s repository, the status bar icon and the widgets’ font are there', () => {
    const [repository] = all(read('android/build.gradle'), /maven \{ url "\$rootDir\/(.+notifee.+)" \}/g);
    expect(existsSync(join(scratch, 'android', repository, 'app/notifee/core'))).toBe(true);
    expect(existsSync(join(scratch, MAIN, 'res/drawable-xxxhdpi/ic_notification.png'))).toBe(true);
    expect(existsSync(join(scratch, MAIN, 'assets/fonts/Nunito_700Bold.ttf'))).toBe(true);
  });

  test('a device backup holds the sync folder and nothing else', () => {
    const included = (name) => all(read(`${MAIN}/res/xml/${name}.xml`), /<include (.+?) \/>/g);
    const sync = 'domain="file" path="sync"';
    expect([included('backup_rules'), included('data_extraction_rules')]).toEqual([[sync], [sync, sync]]);
  });

  test('it asks only for the permissions that it uses, and removes those that libraries would add', () => {
    const manifest = read(`${MAIN}/AndroidManifest.xml`);
    const permissions = all(manifest, /<uses-permission android:name="android\.permission\.([^>]+)\/>/g);
    const names = (removed) =>
      permissions.filter((it) => it.includes('"remove"') === removed).map((it) => it.split('"')[0]);
    expect(names(false)).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
    expect(names(true)).toEqual([
      'ACCESS_NOTIFICATION_POLICY',
      'ACCESS_WIFI_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'USE_FULL_SCREEN_INTENT',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(manifest).not.toContain('foregroundServiceType');

    const theirs = ofAndroidLibraries('src/main/AndroidManifest.xml', 'src/main/AndroidManifestNew.xml');
    const merged = all(theirs, /<uses-permission[^>]+android\.permission\.(\w+)/g);
    const unlisted = merged.filter((name) => ![...names(false), ...names(true)].includes(name));
    expect(new Set(unlisted)).toEqual(new Set(['ACCESS_NETWORK_STATE']));
  });
});
