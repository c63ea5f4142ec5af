import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';

import { Field } from './Field';
import { IconButton } from './IconButton';
import { LiveText } from './LiveText';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  max: number;
  onChange(value: number): void;
}

/** A whole number from 1 up, typed or stepped. */
export function Stepper({ label, value, max, onChange }: Props): ReactElement {
  const t = useT();
  const [refused, setRefused] = useState<string | null>(null);

  function offer(text: string): void {
    // Japanese and Chinese keyboards type full-width digits.
    const number = Number(text.normalize('NFKC'));
    const fits = Number.isInteger(number) && number >= 1 && number <= max;
    setRefused(fits ? null : text);
    if (fits) onChange(number);
  }

  return (
    <View>
      <View style={styles.line}>
        <Text variant="label" tone="muted" style={styles.label}>
          {label}
        </Text>
        <IconButton
          repeatable
          testID="stepper-less"
          icon="remove"
          label={t('detail.stepper.less')}
          disabled={value <= 1}
          onPress={() => offer(`${value - 1}`)}
        />
        <View style={styles.number}>
          <Field
            testID="stepper"
            label={label}
            inputMode="numeric"
            selectTextOnFocus
            value={refused ?? `${value}`}
            onChangeText={offer}
            onBlur={() => setRefused(null)}
            style={styles.digits}
          />
        </View>
        <IconButton
          repeatable
          testID="stepper-more"
          icon="add"
          label={t('detail.stepper.more')}
          disabled={value >= max}
          onPress={() => offer(`${value + 1}`)}
        />
      </View>
      {refused !== null && (
        <LiveText role="alert" variant="detail" tone="accent">
          {t('detail.stepper.range', { max })}
        </LiveText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  label: { flex: 1 },
  number: { width: 72 },
  digits: { textAlign: 'center', paddingHorizontal: SPACE.xs },
});
