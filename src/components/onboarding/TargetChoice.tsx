import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { BLOOM_TARGETS, type BloomTarget } from '@/types/records';

interface Props {
  target: BloomTarget;
  onChange(target: BloomTarget): void;
}

export function TargetChoice({ target, onChange }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.choices}>
      {BLOOM_TARGETS.map((petals) => {
        const name = t(`onboarding.targets.of${petals}`);
        const tone = petals === target ? 'accent' : 'muted';
        return (
          <Press
            key={petals}
            testID={`bloom-target-${petals}`}
            role="radio"
            aria-checked={petals === target}
            aria-label={t('onboarding.targetLabel', { name, petals })}
            onPress={() => onChange(petals)}
            style={[styles.choice, petals === target && styles.chosen]}
          >
            <Text variant="title" tone={tone}>
              {petals}
            </Text>
            <Text variant="label" tone={tone} centred>
              {name}
            </Text>
          </Press>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  choice: {
    flexGrow: 1,
    minWidth: 72,
    alignItems: 'center',
    padding: SPACE.s,
    borderRadius: RADIUS.l,
    borderWidth: 1.5,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  chosen: { borderColor: colours.accent, backgroundColor: colours.accentSoft },
}));
