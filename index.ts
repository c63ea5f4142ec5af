import '@/locales';
import 'expo-router/entry';
