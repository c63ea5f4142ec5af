import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { SwipeHint } from '@/components/tasks/SwipeHint';
import type { OpenSegment } from '@/domain/lists/lists';
import { useFinishedRows, useOpenRows } from '@/hooks/useListRows';
import { useT } from '@/hooks/useT';
import { useColours } from '@/hooks/useTheme';

import { TaskList } from './TaskList';
import { isEmptyState } from './useClosingGaps';

export function OpenTasks({ segment, categoryId }: { segment: OpenSegment; categoryId: string | null }): ReactElement {
  const { list, rows } = useOpenRows(segment, categoryId);
  return <TaskList rows={rows} comingUp={list.comingUp} footer={rows.some(isEmptyState) ? null : <SwipeHint />} />;
}

export function FinishedTasks({ categoryId }: { categoryId: string | null }): ReactElement {
  const t = useT();
  const { accent } = useColours();
  const { rows, loading, more } = useFinishedRows(categoryId);
  const spinner = <ActivityIndicator aria-label={t('common.loading')} color={accent} />;
  return <TaskList rows={rows} footer={loading ? spinner : null} onEndReached={more} />;
}
