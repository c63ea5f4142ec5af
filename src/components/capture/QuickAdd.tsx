import { router, useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactElement, type RefObject, useEffect, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import { AddField } from '@/components/ui/AddField';
import { Chip, Chips } from '@/components/ui/Chip';
import { TEXT_LIMITS } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import type { OpenSegment } from '@/domain/lists/lists';
import { BUCKETS, dayOfBucket } from '@/domain/tasks/tasks';
import type { List } from '@/domain/text/list';
import { monthDayOf, shiftDay, weekdayOf } from '@/domain/time/calendar';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { changeDraft, readDraft, useDraftBucket } from '@/store/capture/drafts';
import { quickAdd } from '@/store/capture/quickAdd';
import { forgetJustAdded } from '@/store/lists/justAdded';
import { useClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';
import type { Day } from '@/types/time';

import { ParsedChip } from './ParsedChip';

/** The bar never scrolls away, so at the largest text it must still leave room for the list. */
const DOCKED_TEXT_SCALE = 1.2;

const ON_UPCOMING = ['tomorrow', 'upcoming', 'someday'] as const;

/** The placeholder gives an example of a typed date one time in this many. */
const EXAMPLE_EVERY = 3;

const forgetJustAddedOnLeaving = (): (() => void) => forgetJustAdded;
const openTask = (id: string): void => router.navigate(`/task/${id}`);

/** `?add=1`, which the widgets' + links to, brings the keyboard up. */
function useFocusFromLink(input: RefObject<TextInput | null>): void {
  const { add } = useLocalSearchParams<{ add?: string }>();
  const navigation = useNavigation<{ setParams(params: { add: undefined }): void }>();
  useEffect(() => {
    if (!add) return;
    input.current?.focus();
    navigation.setParams({ add: undefined });
  }, [add, input, navigation]);
}

interface Props {
  draft: string;
  /** The list in view, which new tasks join unless another day is chosen. */
  segment?: OpenSegment;
  categoryId?: string | null;
}

export function QuickAdd({ draft, segment = 'today', categoryId = null }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const format = useFormat();
  const today = useClock((now) => now.day);
  const input = useRef<TextInput>(null);
  const [added, setAdded] = useState(0);
  const chosen = useDraftBucket(draft) ?? segment;
  useFocusFromLink(input);
  useFocusEffect(forgetJustAddedOnLeaving);

  const dayOf = (choice: OpenSegment): Day | null =>
    choice === 'upcoming' ? shiftDay(today, 2) : dayOfBucket(choice, today);
  const examples = t('capture.examples', { returnObjects: true });
  const turn = (monthDayOf(today) + added + 1) / EXAMPLE_EVERY;
  const example = Number.isInteger(turn) && examples[turn % examples.length];

  function add(list: List): void {
    const { plain = false } = readDraft(draft);
    changeDraft(draft, { plain: false });
    quickAdd(list, { day: dayOf(chosen), categoryId }, plain, openTask);
    setAdded(added + 1);
  }

  return (
    <View style={styles.bar}>
      <ParsedChip draft={draft} defaultDay={dayOf(chosen)} />
      <Chips label={t('tasks.quickAdd.when')}>
        {(segment === 'upcoming' ? ON_UPCOMING : BUCKETS).map((choice) => (
          <Chip
            key={choice}
            testID={`quick-add-${choice}`}
            label={
              choice === 'upcoming' ? format.weekday(weekdayOf(shiftDay(today, 2)), 'short') : t(`common.${choice}`)
            }
            maxFontSizeMultiplier={DOCKED_TEXT_SCALE}
            selected={choice === chosen}
            onPress={() => changeDraft(draft, { bucket: choice === 'upcoming' ? undefined : choice })}
          />
        ))}
      </Chips>
      <AddField
        testID="quick-add"
        draft={draft}
        inputRef={input}
        label={t('tasks.quickAdd.label')}
        placeholder={example ? t('capture.try', { example }) : t('tasks.quickAdd.placeholder')}
        submitLabel={t('tasks.quickAdd.submit')}
        limit={TEXT_LIMITS.title}
        onAdd={add}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    gap: 2,
    paddingHorizontal: SPACE.l,
    paddingTop: 2,
    paddingBottom: SPACE.s,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
}));
