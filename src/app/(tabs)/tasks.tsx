import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { QuickAdd } from '@/components/capture/QuickAdd';
import { CategoryFilter, Segments } from '@/components/lists/ListFilters';
import { FinishedTasks, OpenTasks } from '@/components/lists/Lists';
import { RewardStage } from '@/components/rewards/RewardStage';
import { RewardStrip } from '@/components/rewards/RewardStrip';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useT } from '@/hooks/useT';
import { TASKS_DRAFT } from '@/store/capture/drafts';
import { useListView } from '@/store/lists/listView';
import { useProfile } from '@/store/records/recordStore';

export default function Tasks(): ReactElement {
  const t = useT();
  const narrow = useIsNarrow();
  const segment = useListView((view) => view.segment);
  const chosen = useListView((view) => view.categoryId);
  const categoryId = useProfile(({ categories }) => (categories.some(({ id }) => id === chosen) ? chosen : null));
  const list = `${segment} ${categoryId}`;
  const header = (
    <>
      <Header title={t('common.tabs.tasks')}>
        <RewardStrip withCompanion={!narrow} />
        <IconButton
          testID="open-search"
          icon="search"
          label={t('search.title')}
          onPress={() => router.navigate('/search')}
        />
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
      <Screen
        header={header}
        dock={segment !== 'done' && <QuickAdd draft={TASKS_DRAFT} segment={segment} categoryId={categoryId} />}
      >
        {segment === 'done' ? (
          <FinishedTasks key={list} categoryId={categoryId} />
        ) : (
          <OpenTasks key={list} segment={segment} categoryId={categoryId} />
        )}
      </Screen>
    </RewardStage>
  );
}
