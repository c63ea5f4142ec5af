import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpringIn } from '@/components/rewards/SpringIn';
import { Art } from '@/components/ui/Art';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { BLOSSOM_ART } from '@/constants/finds/art';
import { SPACE } from '@/constants/theme';
import type { ProudMoment } from '@/domain/album/moments';
import { useT } from '@/hooks/useT';
import { useClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';

/** Which task, when, and the step that began it. It never says how long the task waited. */
export function MomentSheet({ moment, onClose }: { moment: ProudMoment; onClose(): void }): ReactElement {
  const t = useT();
  const format = useFormat();
  const today = useClock(({ day }) => day);

  function openTask(): void {
    onClose();
    router.push({ pathname: '/task/[id]', params: { id: moment.taskId } });
  }

  return (
    <Sheet title={t('album.proud.title')} subtitle={format.date(moment.day, today)} onClose={onClose}>
      <View testID="proud-moment" style={styles.moment}>
        <SpringIn>
          <Art source={BLOSSOM_ART[0]} size={72} />
        </SpringIn>
        <Text variant="heading" centred style={styles.words}>
          {moment.title}
        </Text>
        <Text tone="muted" centred style={styles.words}>
          {moment.firstStep === null ? t('album.proud.youDidIt') : t('album.proud.began', { step: moment.firstStep })}
        </Text>
      </View>
      <Button testID="confirm" kind="soft" label={t('common.close')} onPress={onClose} />
      <Button testID="proud-task" kind="quiet" label={t('album.proud.openTask')} onPress={openTask} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  moment: { alignItems: 'center', gap: SPACE.s, padding: SPACE.m },
  words: { alignSelf: 'stretch' },
});
