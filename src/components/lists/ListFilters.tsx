import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { SEGMENTS } from '@/domain/lists/lists';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { showSegment, useListView } from '@/store/lists/listView';
import { useProfile } from '@/store/records/recordStore';

export function Segments(): ReactElement {
  const t = useT();
  const styles = useStyles();
  const narrow = useIsNarrow();
  const current = useListView((view) => view.segment);
  return (
    <View role="tablist" style={styles.segments}>
      {SEGMENTS.map((segment) => (
        <Press
          key={segment}
          testID={`segment-${segment}`}
          role="tab"
          aria-selected={segment === current}
          onPress={() => showSegment(segment)}
          style={[styles.segment, segment === current && styles.current]}
        >
          <Text
            variant={narrow ? 'tiny' : 'label'}
            tone={segment === current ? 'onFill' : 'muted'}
            maxFontSizeMultiplier={1.4}
          >
            {t(`tasks.segments.${segment}`)}
          </Text>
        </Press>
      ))}
    </View>
  );
}

export function CategoryFilter({ categoryId }: { categoryId: string | null }): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const categories = useProfile((profile) => profile.categories);
  if (categories.length === 0) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroll}>
      <View role="radiogroup" aria-label={t('tasks.filter.label')} style={styles.filter}>
        <Chip
          testID="filter-all"
          label={t('tasks.filter.all')}
          selected={categoryId === null}
          onPress={() => useListView.setState({ categoryId: null })}
        />
        {categories.map(({ id, name, colour }) => (
          <Chip
            key={id}
            testID="filter-category"
            label={name}
            dot={colour}
            selected={id === categoryId}
            onPress={() => useListView.setState({ categoryId: id })}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: SPACE.l,
    marginVertical: SPACE.xs,
    borderRadius: RADIUS.m,
    backgroundColor: colours.sunken,
  },
  segment: {
    flexGrow: 1,
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.m,
  },
  current: { backgroundColor: colours.accent },
  scroll: { flexGrow: 0, flexShrink: 0 },
  filter: { flexDirection: 'row', gap: SPACE.s, paddingHorizontal: SPACE.l },
}));
