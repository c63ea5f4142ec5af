import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { KeepRow } from '@/components/today/KeepRow';
import { LightenActions } from '@/components/today/LightenActions';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { lightenCandidates } from '@/domain/today/lighten';
import { useT } from '@/hooks/useT';
import { useTodayList } from '@/hooks/useTodayList';

export default function Lighten(): ReactElement {
  const t = useT();
  const [chosen, setChosen] = useState<Partial<Record<string, boolean>>>({});
  const offered = lightenCandidates(useTodayList());
  const firstStaying = offered.findIndex(({ kept }) => kept);
  const candidates = offered.map((candidate) => ({ ...candidate, kept: chosen[candidate.task.id] ?? candidate.kept }));
  const choose = (id: string, kept: boolean): void => setChosen((others) => ({ ...others, [id]: kept }));

  const header = <Header title={t('today.lighten.title')} leave="close" />;
  if (candidates.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState art="teacup" title={t('today.oneThing.emptyTitle')} body={t('today.oneThing.emptyBody')} />
      </Screen>
    );
  }
  return (
    <Screen header={header} dock={<LightenActions candidates={candidates} />}>
      <FlatList
        data={candidates}
        keyExtractor={({ task }) => task.id}
        renderItem={({ item: { task, kept }, index }) => (
          <>
            {index === firstStaying && (
              <Text role="heading" aria-level={2} variant="label" tone="lilac" style={styles.note}>
                {t('today.lighten.staying')}
              </Text>
            )}
            <KeepRow id={task.id} kept={kept} onChoose={choose} />
          </>
        )}
        ListHeaderComponent={
          <Text tone="muted" style={styles.note}>
            {t('today.lighten.body')}
          </Text>
        }
        initialNumToRender={12}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.l },
  note: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs, paddingBottom: SPACE.m },
});
