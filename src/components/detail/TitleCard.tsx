import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '@/components/tasks/Checkbox';
import { Card } from '@/components/ui/Card';
import { TEXT_LIMITS } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { TYPE } from '@/constants/type';
import { changeTask } from '@/domain/tasks/tasks';
import { useT } from '@/hooks/useT';
import { dispatch } from '@/store/records/recordStore';

import { AutosaveField } from './AutosaveField';

export function TitleCard({ id, title, done }: { id: string; title: string; done: boolean }): ReactElement {
  const t = useT();
  return (
    <Card style={styles.card}>
      <Checkbox testID="detail-check" label={title} done={done} itemId={id} ownerId={id} />
      <View style={styles.grow}>
        <AutosaveField
          testID="detail-title"
          label={t('detail.title')}
          field={id}
          saved={title}
          limit={TEXT_LIMITS.title}
          onSave={(name) => dispatch((context) => changeTask(context, id, { title: name }))}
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
