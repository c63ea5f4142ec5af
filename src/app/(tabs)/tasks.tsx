import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CategoryFilter, Segments } from '@/components/lists/ListFilters';
import { FinishedTasks, OpenTasks } from '@/components/lists/Lists';
import { RewardStage } from '@/components/rewards/RewardStage';
import { RewardStrip } from '@/components/rewards/RewardStrip';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useT } from '@/hooks/useT';
import { useListView } from '@/store/lists/listView';
import { useProfile } from '@/store/records/recordStore';

export default function Tasks(): ReactElement {
  const t = useT();
  const segment = useListView((view) => view.segment);
  const chosen = useListView((view) => view.categoryId);
  const categoryId = useProfile(({ categories }) => (categories.some(({ id }) => id === chosen) ? chosen : null));
  const list = `${segment} ${categoryId}`;
  const header = (
    <>
      <Header title={t('common.tabs.tasks')}>
        <RewardStrip />
        <IconButton
          testID="open-insights"
          icon="stats-chart-outline"
          label={t('tasks.openInsights')}
          onPress={() => router.navigate('/insights')}
        />
      </Header>
      <Segments />
      <CategoryFilter categoryId={categoryId} />
    </>
  );
  return (
    <RewardStage>
      <Screen header={header}>
        {segment === 'done' ? (
          <FinishedTasks key={list} categoryId={categoryId} />
        ) : (
          <OpenTasks key={list} segment={segment} categoryId={categoryId} />
        )}
      </Screen>
    </RewardStage>
  );
}
