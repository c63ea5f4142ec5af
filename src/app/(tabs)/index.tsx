import { router, useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';

import { QuickAdd } from '@/components/capture/QuickAdd';
import { OpenTasks } from '@/components/lists/Lists';
import { SilentReminders } from '@/components/reminders/SilentReminders';
import { CoinCounter, XpCounter } from '@/components/rewards/Counters';
import { RewardStage } from '@/components/rewards/RewardStage';
import { TodayHeader } from '@/components/today/TodayHeader';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useT } from '@/hooks/useT';
import { forgetJustAdded } from '@/store/capture/quickAdd';

const forgetJustAddedOnLeaving = (): (() => void) => forgetJustAdded;

export default function Today(): ReactElement {
  const t = useT();
  useFocusEffect(forgetJustAddedOnLeaving);
  const header = (
    <>
      <Header title={t('common.today')}>
        <XpCounter testID="xp" />
        <CoinCounter testID="coins" />
        <IconButton
          testID="open-settings"
          icon="settings-outline"
          label={t('tasks.openSettings')}
          onPress={() => router.navigate('/settings')}
        />
      </Header>
      <TodayHeader />
    </>
  );
  return (
    <RewardStage>
      <Screen
        header={header}
        dock={
          <>
            <SilentReminders />
            <QuickAdd />
          </>
        }
      >
        <OpenTasks segment="today" categoryId={null} />
      </Screen>
    </RewardStage>
  );
}
