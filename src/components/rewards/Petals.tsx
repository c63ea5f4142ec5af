import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColours } from '@/hooks/useTheme';

interface Props {
  size: number;
  petals: number;
  filled: number;
}

/** The daily bloom: a ring of petals around a centre that can hold its count. */
export function Petals({ size, petals, filled }: Props): ReactElement {
  const colours = useColours();
  // Fewer petals are wider, so that each target makes a whole flower.
  const width = size * Math.min(0.56, 0.04 + 1.8 / petals);
  const centre = size * 0.52;
  const borderWidth = Math.max(1, size / 44);
  return (
    <View style={[styles.flower, { width: size, height: size }]}>
      {Array.from({ length: petals }, (_, index) => (
        <View
          key={index}
          style={{
            position: 'absolute',
            width,
            height: size * 0.44,
            borderRadius: size,
            borderWidth,
            backgroundColor: index < filled ? colours.petal : colours.card,
            borderColor: index < filled ? colours.accent : colours.petal,
            transform: [{ rotate: `${(360 * index) / petals}deg` }, { translateY: -size * 0.28 }],
          }}
        />
      ))}
      <View
        style={{
          width: centre,
          height: centre,
          borderRadius: size,
          borderWidth,
          backgroundColor: colours.honeySoft,
          borderColor: filled >= petals ? colours.accent : colours.petal,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ flower: { alignItems: 'center', justifyContent: 'center' } });
