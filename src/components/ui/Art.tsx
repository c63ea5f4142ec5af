import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import type { StyleProp } from 'react-native';

interface Props {
  source: number;
  size: number;
  style?: StyleProp<ImageStyle>;
}

/** A square, decorative picture. */
export function Art({ source, size, style }: Props): ReactElement {
  return (
    <Image
      source={source}
      accessible={false}
      accessibilityLabel=""
      draggable={false}
      contentFit="contain"
      style={[{ width: size, height: size }, style]}
    />
  );
}
