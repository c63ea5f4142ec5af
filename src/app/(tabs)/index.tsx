import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoinCounter } from '@/components/rewards/Counters';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';

export default function Today(): ReactElement {
  const { t } = useTranslation();
  const header = (
    <Header title={t('common.today')}>
      <CoinCounter testID="coins" />
      <IconButton
        testID="open-settings"
        icon="settings-outline"
        label={t('common.appName')}
        onPress={() => router.push('/settings')}
      />
    </Header>
  );
  return <Screen header={header}>{null}</Screen>;
}
