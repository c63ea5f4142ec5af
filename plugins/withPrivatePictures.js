const { cpSync } = require('node:fs');
const { join } = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins } = require('expo/config-plugins');

const THEIRS = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
const OURS = 'app.gentledolist.widget.PrivatePictures';
const HOME = 'android.intent.category.HOME';

const named = (name, attributes) => ({ $: { 'android:name': name, ...attributes } });

const withProviderClass = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      cpSync(
        join(projectRoot, 'plugins/PrivatePictures.java'),
        join(platformProjectRoot, 'app/src/main/java', `${OURS.replaceAll('.', '/')}.java`),
      );
      return mod;
    },
  ]);

const withProviderSwapped = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    if (application.provider?.some(({ $ }) => $['android:name'] === OURS)) return mod;

    application.provider = [
      ...(application.provider ?? []),
      named(THEIRS, { 'tools:node': 'remove' }),
      named(OURS, { 'android:authorities': '${applicationId}.rnwidget.imageprovider', 'android:exported': 'true' }),
    ];
    // Since Android 11 an app has to ask to see which home screen is chosen.
    manifest.queries[0].intent.push({ action: [named('android.intent.action.MAIN')], category: [named(HOME)] });
    return mod;
  });

/** react-native-android-widget serves its pictures to any app. Our subclass takes its place at the same address. */
module.exports = (config) => withPlugins(config, [withProviderClass, withProviderSwapped]);
