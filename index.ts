import '@/locales';
// A notification's button or a widget's tick can start the app with no screen, so their handlers come before the router.
import '@/background';
import 'expo-router/entry';
