import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Meter } from '@/components/ui/Meter';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { weekFrom, type Week } from '@/domain/insights/week';
import { useT } from '@/hooks/useT';
import { recordStore, useRecords } from '@/store/records/recordStore';
import type { Day } from '@/types/time';

import { WeekChart } from './WeekChart';

function TopCategories({ top }: { top: Week['topCategories'] }): ReactElement {
  const t = useT();
  return (
    <Card title={t('insights.categories')}>
      {top.length === 0 && <Text tone="muted">{t('insights.noCategories')}</Text>}
      {top.map(({ category, finished }) => (
        <View key={category.id} testID="insights-category" accessible style={styles.category}>
          <View style={styles.line}>
            <Text variant="strong" style={styles.name}>
              {category.name}
            </Text>
            <Text variant="label" tone="muted">
              {finished}
            </Text>
          </View>
          <Meter share={finished / top[0].finished} colour={category.colour} />
        </View>
      ))}
    </Card>
  );
}

export function WeekReport({ start, today }: { start: Day; today: Day }): ReactElement {
  const t = useT();
  const data = useRecords((state) => state.data);
  const loaded = useRecords(({ historyFrom }) => historyFrom <= start);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (!loaded && !failed) recordStore.loadHistory(start).catch(() => setFailed(true));
  }, [start, loaded, failed]);

  if (!loaded) {
    return (
      <EmptyState art="cloud" title={t(failed ? 'insights.unread' : 'common.loading')}>
        {failed && <Button kind="soft" label={t('common.tryAgain')} onPress={() => setFailed(false)} />}
      </EmptyState>
    );
  }

  const { days, finished, focusMinutes, topCategories } = weekFrom(data, start);
  return (
    <>
      <Card>
        <View>
          <Text testID="insights-finished" role="heading" aria-level={2} variant="heading">
            {finished > 0 ? t('insights.finished', { count: finished }) : t('insights.quiet')}
          </Text>
          <Text variant="detail" tone="muted">
            {t('insights.counted')}
          </Text>
        </View>
        <WeekChart days={days} today={today} />
      </Card>
      <Card>
        <Row
          testID="insights-focus"
          icon="hourglass-outline"
          tint="lilac"
          title={t('insights.focus', { count: focusMinutes })}
          subtitle={t('insights.focusBody')}
        />
      </Card>
      <TopCategories top={topCategories} />
    </>
  );
}

const styles = StyleSheet.create({
  category: { gap: SPACE.xs, paddingBottom: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  name: { flex: 1, minWidth: 0 },
});
