import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { LiveText } from '@/components/ui/LiveText';
import { PlusBadge } from '@/components/ui/PlusBadge';
import { Press } from '@/components/ui/Press';
import { TEXT_LIMITS } from '@/constants/limits';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { parseTitle } from '@/domain/capture/parseTitle';
import { readList } from '@/domain/text/list';
import { isProblem } from '@/domain/text/text';
import { usePresentMinute } from '@/hooks/usePresentMinute';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { changeDraft, useDraft } from '@/store/capture/drafts';
import { parseOptions } from '@/store/capture/quickAdd';
import { useFormat } from '@/store/ui/locale';
import type { Day } from '@/types/time';

/** Of a pasted list only the start is read while typing, since each keystroke reads it again. */
const LINES_PREVIEWED = 12;

/** What quick add has understood of the text so far. A tap keeps the words as they are. */
export function ParsedChip({ draft, defaultDay }: { draft: string; defaultDay: Day | null }): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const format = useFormat();
  const now = usePresentMinute();
  const { text, plain } = useDraft(draft);
  const list = text && !plain ? readList(text, TEXT_LIMITS.title) : null;
  if (!list || isProblem(list)) return null;

  const options = { ...parseOptions(now), defaultDay };
  const [parsed] = list.items.slice(0, LINES_PREVIEWED).flatMap(({ title }) => parseTitle(title, options) ?? []);
  if (!parsed) return null;
  const { dueDate, dueTime, repeat, locked } = parsed;
  const rule = repeat && (locked ? t('common.needsPlus', { name: format.repeat(repeat) }) : format.repeat(repeat));
  const when = [dueTime ? format.dateAndTime(dueDate, dueTime, now) : format.day(dueDate, now.day), rule]
    .filter(Boolean)
    .join(' · ');
  return (
    <Press
      testID="quick-add-parsed"
      accessibilityHint={t('capture.keepWords')}
      onPress={() => changeDraft(draft, { plain: true })}
      style={styles.target}
    >
      <Icon name={repeat ? 'repeat' : dueTime ? 'notifications' : 'calendar'} size={16} tone="leaf" />
      <LiveText role="status" variant="label" tone="leaf" maxFontSizeMultiplier={1.2} style={styles.words}>
        {list.items.length > 1 ? t('capture.datesRead', { title: parsed.title, when }) : when}
      </LiveText>
      {locked && <PlusBadge />}
      <Icon name="close" size={16} tone="leaf" />
    </Press>
  );
}

const useStyles = themedStyles((colours) => ({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    minHeight: SIZE.target,
    marginTop: SPACE.xs,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.l,
    backgroundColor: colours.leafSoft,
  },
  words: { flexShrink: 1 },
}));
