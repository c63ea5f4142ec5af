import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { version } from './package.json';
import gallery from './plugins/gallery.json';

const APP_ID = process.env.APP_ID ?? 'app.gentledolist';
const GROUND = { light: '#FFF8F0', dark: '#221A26' };

/** Expo's template and the libraries ask for these, and the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_FULL_SCREEN_INTENT',
  'WRITE_EXTERNAL_STORAGE',
];

/** The app only plays short sounds while it is in front. */
const PLAYBACK_ONLY = {
  microphonePermission: false,
  recordAudioAndroid: false,
  enableBackgroundPlayback: false,
  enableBackgroundRecording: false,
};

const IOS_WIDGETS = {
  bundleIdentifier: `${APP_ID}.widgets`,
  groupIdentifier: `group.${APP_ID}`,
  widgets: [
    {
      name: 'TodayWidget',
      displayName: gallery.en.today,
      description: gallery.en.today_about,
      supportedFamilies: [
        'systemSmall',
        'systemMedium',
        'systemLarge',
        'accessoryCircular',
        'accessoryRectangular',
        'accessoryInline',
      ],
    },
  ],
};

/** Half an hour is the shortest period that Android allows. It is what rolls a widget over at midnight. */
const ANDROID_WIDGET = {
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: 30 * 60_000,
} as const;

const ANDROID_WIDGETS: WithAndroidWidgetsParams = {
  fonts: ['./node_modules/@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf'],
  widgets: [
    {
      ...ANDROID_WIDGET,
      name: 'Bloom',
      label: '@string/widget_bloom_label',
      description: gallery.en.bloom_about,
      previewImage: './assets/widgets/blossom-young.png',
      minWidth: '110dp',
      targetCellWidth: 2,
    },
    {
      ...ANDROID_WIDGET,
      name: 'Tasks',
      label: '@string/widget_tasks_label',
      description: gallery.en.today_about,
      previewImage: './assets/widgets/blossom-grown.png',
      minWidth: '250dp',
      targetCellWidth: 4,
    },
  ],
};

const config: ExpoConfig = {
  name: 'Gentle Do List',
  slug: 'gentle-do-list',
  scheme: 'gentledolist',
  version,
  icon: './assets/icons/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/icons/android-foreground.png',
      monochromeImage: './assets/icons/android-monochrome.png',
      backgroundColor: GROUND.light,
    },
  },
  web: { output: 'single', favicon: './assets/icons/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: Object.keys(gallery) }],
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 180,
        backgroundColor: GROUND.light,
        dark: { backgroundColor: GROUND.dark },
      },
    ],
    ['expo-audio', PLAYBACK_ONLY],
    // Built with Xcode 27, an app without the scene life cycle is stopped at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withBackgroundStart',
    './plugins/withCloud',
    './plugins/withPrivatePictures',
    // A plugin listed earlier runs later, and these two amend what the widget libraries write.
    './plugins/withLocalNotifications',
    './plugins/withWidgetGallery',
    ['expo-widgets', IOS_WIDGETS],
    ['react-native-android-widget', ANDROID_WIDGETS],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
