import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColours } from '@/hooks/useTheme';

interface Props {
  size: number;
  petals: number;
  filled: number;
}

const outlineWidth = (size: number): number => Math.max(1, size / 44);

const Petal = memo(function Petal({
  size,
  petals,
  index,
  open,
}: Omit<Props, 'filled'> & { index: number; open: boolean }): ReactElement {
  const colours = useColours();
  return (
    <View
      style={{
        position: 'absolute',
        // Fewer petals are wider, so that each target makes a whole flower.
        width: size * Math.min(0.56, 0.04 + 1.8 / petals),
        height: size * 0.44,
        borderRadius: size,
        borderWidth: outlineWidth(size),
        backgroundColor: open ? colours.petal : colours.card,
        borderColor: open ? colours.accent : colours.petal,
        transform: [{ rotate: `${(360 * index) / petals}deg` }, { translateY: -size * 0.28 }],
      }}
    />
  );
});

/** The daily bloom: a ring of petals around a centre that can hold its count. */
export function Petals({ size, petals, filled }: Props): ReactElement {
  const colours = useColours();
  return (
    <View style={[styles.flower, { width: size, height: size }]}>
      {Array.from({ length: petals }, (_, index) => (
        <Petal key={index} size={size} petals={petals} index={index} open={index < filled} />
      ))}
      <View
        style={{
          width: size * 0.52,
          height: size * 0.52,
          borderRadius: size,
          borderWidth: outlineWidth(size),
          backgroundColor: colours.pollen,
          borderColor: filled >= petals ? colours.accent : colours.petal,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ flower: { alignItems: 'center', justifyContent: 'center' } });
