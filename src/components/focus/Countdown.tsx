import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { countdownText } from '@/domain/focus/focus';
import { useT } from '@/hooks/useT';

export function Countdown({ ms, caption }: { ms: number; caption: string }): ReactElement {
  const t = useT();
  const time = countdownText(ms);
  return (
    <View>
      <Text
        testID="focus-remaining"
        role="timer"
        aria-label={t('focus.remaining', { time })}
        variant="display"
        centred
        maxFontSizeMultiplier={1.4}
        style={styles.digits}
      >
        {time}
      </Text>
      <LiveText tone="muted" centred>
        {caption}
      </LiveText>
    </View>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
