import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choice } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { BLOOM_TARGETS, type BloomTarget } from '@/types/records';

interface Props {
  target: BloomTarget;
  onChange(target: BloomTarget): void;
}

export function TargetChoice({ target, onChange }: Props): ReactElement {
  const t = useT();
  return (
    <View role="radiogroup" aria-label={t('settings.bloom')} style={styles.choices}>
      {BLOOM_TARGETS.map((petals) => {
        const name = t(`onboarding.targets.of${petals}`);
        const tone = petals === target ? 'accent' : 'muted';
        return (
          <Choice
            key={petals}
            testID={`bloom-target-${petals}`}
            selected={petals === target}
            aria-label={t('onboarding.targetLabel', { name, petals })}
            onPress={() => onChange(petals)}
            style={styles.choice}
          >
            <Text variant="title" tone={tone}>
              {petals}
            </Text>
            <Text variant="label" tone={tone} centred>
              {name}
            </Text>
          </Choice>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  choice: { minWidth: 72, padding: SPACE.s },
});
