import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { TaskList } from '@/components/lists/TaskList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSearch } from '@/hooks/useSearch';
import { useT } from '@/hooks/useT';
import { useColours } from '@/hooks/useTheme';

import { SearchQuery } from './MatchLine';

export function SearchResults({ query }: { query: string }): ReactElement {
  const t = useT();
  const { accent } = useColours();
  const { rows, searching, more } = useSearch(query);
  const footer = searching ? (
    <ActivityIndicator aria-label={t('common.loading')} color={accent} />
  ) : rows.length === 0 ? (
    <EmptyState art="cloud" title={t('search.none')} body={t('search.noneBody')} />
  ) : null;
  return (
    <SearchQuery value={query}>
      <TaskList fixedOrder rows={rows} footer={footer} onEndReached={more} />
    </SearchQuery>
  );
}
