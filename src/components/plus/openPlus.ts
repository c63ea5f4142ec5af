import { router } from 'expo-router';

/** Where every lock leads. */
export const openPlus = (): void => router.navigate('/plus');
