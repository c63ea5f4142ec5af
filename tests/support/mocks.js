jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));

jest.mock('@notifee/react-native', () => {
  const { NativeModules, Platform } = require('react-native');
  NativeModules.NotifeeApiModule = require('./phone').notifeeModule(Platform.OS);
  return jest.requireActual('@notifee/react-native');
});
jest.mock('react-native-android-widget', () => {
  require('react-native').NativeModules.AndroidWidget = require('./phone').androidWidgetModule;
  return jest.requireActual('react-native-android-widget');
});
jest.mock('expo-widgets/build/ExpoWidgets', () => ({
  __esModule: true,
  default: require('./phone').expoWidgetsModule,
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(async () => {}) })),
}));
// A widget's function is turned into text, so these are imported and never called.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

require('./cloudMocks');
