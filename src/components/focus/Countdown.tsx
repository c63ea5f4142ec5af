import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { countdownText } from '@/domain/focus';

export function Countdown({ ms, caption }: { ms: number; caption: string }): ReactElement {
  const { t } = useTranslation();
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
      <Text aria-live="polite" tone="muted" centred>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
