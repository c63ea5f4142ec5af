import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WeekReport } from '@/components/insights/WeekReport';
import { Paywall } from '@/components/plus/Paywall';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { LiveText } from '@/components/ui/LiveText';
import { Screen, Scroll } from '@/components/ui/Screen';
import { shiftDay, weekStartOf } from '@/domain/time/calendar';
import { useT } from '@/hooks/useT';
import { usePlus } from '@/store/records/recordStore';
import { useClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';

export default function Insights(): ReactElement {
  const t = useT();
  const format = useFormat();
  const today = useClock(({ day }) => day);
  const [weeksBack, setWeeksBack] = useState(0);
  const plus = usePlus();
  if (!plus) return <Paywall benefit="insights" />;

  const start = shiftDay(weekStartOf(today, format.week()[0]), -7 * weeksBack);
  const range = t('insights.range', { from: format.date(start, today), to: format.date(shiftDay(start, 6), today) });
  return (
    <Screen testID="insights" header={<Header title={t('insights.title')} leave="back" />}>
      <Scroll>
        <View style={styles.weeks}>
          <IconButton
            testID="week-earlier"
            icon="chevron-back"
            label={t('insights.earlier')}
            onPress={() => setWeeksBack(weeksBack + 1)}
          />
          <LiveText variant="strong" centred style={styles.range}>
            {weeksBack === 0 ? t('insights.thisWeek') : range}
          </LiveText>
          <IconButton
            testID="week-later"
            icon="chevron-forward"
            label={t('insights.later')}
            disabled={weeksBack === 0}
            onPress={() => setWeeksBack(weeksBack - 1)}
          />
        </View>
        <WeekReport key={start} start={start} today={today} />
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ weeks: { flexDirection: 'row', alignItems: 'center' }, range: { flex: 1 } });
