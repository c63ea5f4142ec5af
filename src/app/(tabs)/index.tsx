import type { ReactElement } from 'react';

import { QuickAdd } from '@/components/capture/QuickAdd';
import { SilentReminders } from '@/components/reminders/SilentReminders';
import { RewardStage } from '@/components/rewards/RewardStage';
import { TodayBar } from '@/components/today/TodayBar';
import { TodayTasks } from '@/components/today/TodayTasks';
import { Screen } from '@/components/ui/Screen';
import { useReturnToOneThing } from '@/hooks/useOneThing';
import { TODAY_DRAFT } from '@/store/capture/drafts';

export default function Today(): ReactElement {
  useReturnToOneThing();
  const dock = (
    <>
      <SilentReminders />
      <QuickAdd draft={TODAY_DRAFT} />
    </>
  );
  return (
    <RewardStage>
      <Screen header={<TodayBar />} dock={dock}>
        <TodayTasks />
      </Screen>
    </RewardStage>
  );
}
