import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { Paywall } from '@/components/plus/Paywall';
import { goBack } from '@/components/ui/Header';

export default function Plus(): ReactElement {
  const navigation = useNavigation();
  // The shop can answer after the user has already closed this screen.
  return <Paywall onUnlocked={() => navigation.isFocused() && goBack()} />;
}
