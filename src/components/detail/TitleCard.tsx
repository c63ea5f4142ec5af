import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tick } from '@/components/tasks/Tick';
import { Card } from '@/components/ui/Card';
import { TEXT_LIMITS } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { TYPE } from '@/constants/type';
import { changeTask } from '@/domain/tasks';
import { useT } from '@/hooks/useT';
import { perform } from '@/store/app';

import { SavedName } from './SavedName';

export function TitleCard({ id, title, done }: { id: string; title: string; done: boolean }): ReactElement {
  const t = useT();
  return (
    <Card style={styles.card}>
      <Tick testID="detail-check" label={title} done={done} itemId={id} ownerId={id} />
      <View style={styles.grow}>
        <SavedName
          testID="detail-title"
          label={t('detail.title')}
          draft={id}
          saved={title}
          limit={TEXT_LIMITS.title}
          onSave={(name) => perform((context) => changeTask(context, id, { title: name }))}
          style={styles.title}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: SPACE.s, gap: 0 },
  grow: { flex: 1 },
  title: { ...TYPE.heading, paddingVertical: 9 },
});
