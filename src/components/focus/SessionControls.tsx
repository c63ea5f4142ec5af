import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useKeyboardOpen } from '@/components/ui/keyboard';
import { SideBySide } from '@/components/ui/SideBySide';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { startFocus, stopFocus, togglePause } from '@/store/focus/focus';
import { useFocusPlan } from '@/store/focus/plan';
import type { RunningFocus } from '@/types/focus';

/** Start, or Pause and Stop. They give their room to the keyboard. */
export function SessionControls({ focus }: { focus: RunningFocus | null }): ReactElement | null {
  const t = useT();
  const { result } = useFocusPlan();
  if (useKeyboardOpen()) return null;
  const isPaused = focus?.resumedAt === null;
  return (
    <View style={styles.dock}>
      {focus ? (
        <SideBySide>
          <Button
            testID="focus-pause"
            icon={isPaused ? 'play' : 'pause'}
            label={t(isPaused ? 'focus.resume' : 'focus.pause')}
            onPress={togglePause}
          />
          <Button testID="focus-stop" kind="soft" icon="stop" label={t('focus.stop')} onPress={stopFocus} />
        </SideBySide>
      ) : (
        <Button
          testID="focus-start"
          kind={result ? 'soft' : 'primary'}
          icon="play"
          label={t('focus.start')}
          onPress={() => startFocus()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ dock: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s } });
