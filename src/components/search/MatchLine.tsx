import { createContext, type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { matchedLine } from '@/domain/search/matcher';
import type { TaskView } from '@/domain/tasks/parts';

/** What the rows inside were found by. Empty outside a search. */
export const SearchQuery = createContext('');

/** Shows why a task was found, when its title does not. */
export function MatchLine({ view }: { view: TaskView }): ReactElement | null {
  const query = use(SearchQuery);
  const match = query ? matchedLine(view, query) : null;
  if (!match) return null;
  return (
    <View style={styles.line}>
      <Icon name={match.in === 'step' ? 'return-down-forward' : 'reorder-three-outline'} size={14} tone="lilac" />
      <Text testID="task-match" variant="detail" tone="lilac" numberOfLines={2} style={styles.words}>
        {match.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  words: { flexShrink: 1 },
});
