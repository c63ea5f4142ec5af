import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColours } from '@/hooks/useTheme';

interface Props {
  size: number;
  petals: number;
  filled: number;
}

/** Fewer petals are wider, so that each target makes a whole flower. */
export const petalWidth = (size: number, petals: number): number => size * Math.min(0.46, 0.14 + 1.1 / petals);

/** The daily bloom: a ring of petals around a centre that can hold its count. */
export function Petals({ size, petals, filled }: Props): ReactElement {
  const colours = useColours();
  const width = petalWidth(size, petals);
  const centre = size * 0.5;
  return (
    <View style={[styles.flower, { width: size, height: size }]}>
      {Array.from({ length: petals }, (_, index) => (
        <View
          key={index}
          style={[
            styles.petal,
            {
              width,
              height: size * 0.42,
              borderRadius: width / 2,
              backgroundColor: index < filled ? colours.petal : colours.card,
              borderColor: index < filled ? colours.accent : colours.outline,
              transform: [{ rotate: `${(360 * index) / petals}deg` }, { translateY: -size * 0.29 }],
            },
          ]}
        />
      ))}
      <View
        style={[
          styles.petal,
          { width: centre, height: centre, borderRadius: centre / 2 },
          { backgroundColor: colours.honeySoft, borderColor: colours.outline },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  flower: { alignItems: 'center', justifyContent: 'center' },
  petal: { position: 'absolute', borderWidth: 1.5 },
});
