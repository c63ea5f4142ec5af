import { router } from 'expo-router';

import { chooseImport } from '@/store/importing/importing';

export const startImport = (): void => void chooseImport(() => router.navigate('/import'));
