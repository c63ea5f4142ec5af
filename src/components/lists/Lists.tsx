import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { SwipeHint } from '@/components/tasks/SwipeHint';
import type { OpenSegment } from '@/domain/lists/lists';
import { useFinishedRows, useOpenRows } from '@/hooks/useListRows';
import { useT } from '@/hooks/useT';
import { useColours } from '@/hooks/useTheme';

import { TaskList } from './TaskList';
import { isEmptyState } from './useClosingGaps';

const HINT = <SwipeHint />;

export function OpenTasks({ segment, categoryId }: { segment: OpenSegment; categoryId: string | null }): ReactElement {
  const rows = useOpenRows(segment, categoryId);
  const empty = rows.some(isEmptyState);
  return <TaskList rows={rows} footer={empty ? null : HINT} />;
}

export function FinishedTasks({ categoryId }: { categoryId: string | null }): ReactElement {
  const t = useT();
  const { accent } = useColours();
  const { rows, loading, more } = useFinishedRows(categoryId);
  const spinner = <ActivityIndicator aria-label={t('common.loading')} color={accent} />;
  return <TaskList rows={rows} footer={loading ? spinner : null} onEndReached={more} />;
}
