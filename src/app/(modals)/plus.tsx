import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { benefitNamed } from '@/components/plus/Benefits';
import { runPendingAction } from '@/components/plus/openPlus';
import { Paywall } from '@/components/plus/Paywall';
import { goBack } from '@/components/ui/Header';

export default function Plus(): ReactElement {
  const navigation = useNavigation();
  const benefit = benefitNamed(useLocalSearchParams<{ benefit?: string }>().benefit);

  function carryOn(): void {
    // Billing can answer after the user has already closed this screen.
    if (!navigation.isFocused()) return;
    goBack();
    // Opened by a link and not from a lock, it must not act for a lock that was tapped earlier and left.
    if (benefit) runPendingAction();
  }

  return <Paywall benefit={benefit} onUnlocked={carryOn} />;
}
