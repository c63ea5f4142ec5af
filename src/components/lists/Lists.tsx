import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { OpenSegment } from '@/domain/lists/lists';
import { useFinishedRows, useOpenRows } from '@/hooks/useListRows';
import { useT } from '@/hooks/useT';
import { useColours } from '@/hooks/useTheme';

import { isOfKind } from './useClosingGaps';
import { SwipeHint } from '@/components/tasks/SwipeHint';
import { TaskList } from './TaskList';

const HINT = <SwipeHint />;

export function OpenTasks({ segment, categoryId }: { segment: OpenSegment; categoryId: string | null }): ReactElement {
  const items = useOpenRows(segment, categoryId);
  const empty = items.some((item) => isOfKind(item, 'empty'));
  return <TaskList items={items} footer={empty ? null : HINT} />;
}

export function FinishedTasks({ categoryId }: { categoryId: string | null }): ReactElement {
  const t = useT();
  const { accent } = useColours();
  const { items, loading, more } = useFinishedRows(categoryId);
  const spinner = <ActivityIndicator aria-label={t('common.loading')} color={accent} />;
  return <TaskList items={items} footer={loading ? spinner : null} onEndReached={more} />;
}
