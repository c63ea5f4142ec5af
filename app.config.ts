import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'app.gentledolist';
const GROUND = { light: '#FFF8F0', dark: '#221A26' };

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
    adaptiveIcon: {
      foregroundImage: './assets/icons/android-foreground.png',
      monochromeImage: './assets/icons/android-monochrome.png',
      backgroundColor: GROUND.light,
    },
  },
  web: { output: 'single', favicon: './assets/icons/favicon.png' },
  plugins: [
    'expo-router',
    ['expo-localization', { supportedLocales: ['en', 'tr', 'ja', 'ko', 'zh-Hans'] }],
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
    './plugins/withCloud',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
