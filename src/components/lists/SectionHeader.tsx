import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Welcome } from '@/components/today/Welcome';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { Text, type Tone } from '@/components/ui/Text';
import type { SpotId } from '@/constants/art';
import { SIZE, SPACE } from '@/constants/theme';
import type { EmptyReason, Fold, Section } from '@/domain/lists/rows';
import { useT } from '@/hooks/useT';
import { toggleSection, useListView } from '@/store/lists/listView';
import { useClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';
import type { Priority } from '@/types/records';

import { MoveAllSheet } from './MoveAllSheet';

const PRIORITY_SIGNS: Record<Priority, { icon: IconName; tone: Tone }> = {
  high: { icon: 'flower', tone: 'accent' },
  medium: { icon: 'sunny', tone: 'honey' },
  low: { icon: 'leaf', tone: 'leaf' },
  none: { icon: 'cloud', tone: 'muted' },
};

const EMPTY_ART: Record<EmptyReason, SpotId> = {
  today: 'teacup',
  allDone: 'bloom',
  allSnoozed: 'moon',
  tomorrow: 'moon',
  upcoming: 'cloud',
  someday: 'basket',
  done: 'steps',
  filtered: 'basket',
};

interface HeadingProps {
  title: string;
  icon?: IconName;
  tone?: Tone;
  testID?: string;
}

function Heading({ title, icon, tone = 'muted', testID }: HeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text testID={testID} role="heading" aria-level={2} variant="label" tone={tone} style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

function DayHeading({ day }: { day: string }): ReactElement {
  const today = useClock((now) => now.day);
  return <Heading title={useFormat((format) => format.day(day, today))} />;
}

function StillAround({ ids }: { ids: string[] }): ReactElement {
  const t = useT();
  const [moving, setMoving] = useState(false);
  return (
    <View style={styles.split}>
      <Heading testID="still-around" title={t('tasks.stillAround')} icon="hourglass" tone="lilac" />
      <Press testID="move-all" onPress={() => setMoving(true)} style={styles.button}>
        <Text variant="label" tone="accent">
          {t('tasks.moveAll')}
        </Text>
      </Press>
      {moving && <MoveAllSheet ids={ids} onClose={() => setMoving(false)} />}
    </View>
  );
}

function CollapsibleHeader({ fold, count }: { fold: Fold; count: number }): ReactElement {
  const t = useT();
  const open = useListView(({ openSections }) => openSections[fold] ?? false);
  return (
    <Press testID={`fold-${fold}`} aria-expanded={open} onPress={() => toggleSection(fold)} style={styles.button}>
      <Icon
        name={fold === 'snoozed' ? 'moon' : 'checkmark-circle'}
        size={16}
        tone={fold === 'snoozed' ? 'lilac' : 'leaf'}
      />
      <Text variant="label" tone="muted" style={styles.grow}>
        {t(`tasks.folds.${fold}`, { count })}
      </Text>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} />
    </Press>
  );
}

/** Any row of a list that is not a task. */
export function SectionHeader({ section }: { section: Section }): ReactElement {
  const t = useT();
  switch (section.kind) {
    case 'priority':
      return <Heading title={t(`tasks.priorities.${section.value}`)} {...PRIORITY_SIGNS[section.value]} />;
    case 'justAdded':
      return <Heading title={t('tasks.justAdded')} icon="sparkles" />;
    case 'comingUp':
      return <Heading testID="coming-up" title={t('lists.comingUp')} icon="time" tone="lilac" />;
    case 'welcome':
      return <Welcome />;
    case 'day':
      return <DayHeading day={section.value} />;
    case 'stillAround':
      return <StillAround ids={section.ids} />;
    case 'fold':
      return <CollapsibleHeader fold={section.value} count={section.count} />;
    case 'empty':
      return (
        <EmptyState
          art={EMPTY_ART[section.value]}
          title={t(`tasks.empty.${section.value}.title`)}
          body={t(`tasks.empty.${section.value}.body`)}
        />
      );
  }
}

const INSET = SPACE.l + SPACE.xs;

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: INSET, paddingVertical: SPACE.s },
  title: { flexShrink: 1 },
  split: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: SIZE.target, paddingHorizontal: INSET },
  grow: { flex: 1 },
});
