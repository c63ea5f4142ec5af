import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Week } from '@/domain/insights/week';
import { weekdayOf } from '@/domain/time/calendar';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { useFormat } from '@/store/ui/locale';
import type { Day } from '@/types/time';

const TALLEST = 120;
const STUB = 6;
/** One finished thing should not tower over an otherwise quiet week. */
const LEAST_SCALE = 5;

export function WeekChart({ days, today }: { days: Week['days']; today: Day }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const format = useFormat();
  const scale = Math.max(LEAST_SCALE, ...days.map(({ finished }) => finished));
  return (
    <View style={styles.chart}>
      {days.map(({ day, finished }) => (
        <View
          key={day}
          testID="insights-day"
          accessible
          role="img"
          aria-label={t('insights.day', { day: format.longDate(day), count: finished })}
          style={styles.column}
        >
          {finished > 0 && (
            <Text variant="label" tone="muted" maxFontSizeMultiplier={1.3}>
              {finished}
            </Text>
          )}
          <View style={[styles.bar, { height: STUB + (TALLEST * finished) / scale }, finished > 0 && styles.filled]} />
          <Text variant="tiny" tone={day === today ? 'accent' : 'muted'} maxFontSizeMultiplier={1.3}>
            {format.weekday(weekdayOf(day), 'short')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  chart: { flexDirection: 'row', minHeight: TALLEST + 56 },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: SPACE.xs },
  bar: { width: '64%', maxWidth: 40, borderRadius: RADIUS.s, backgroundColor: colours.line },
  filled: { backgroundColor: colours.petal, borderWidth: 1.5, borderColor: colours.accent },
}));
