import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Text } from './Text';

export function Card({ title, style, children, ...props }: ViewProps & { title?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, style]}>
      {title && (
        <Text role="heading" aria-level={2} variant="label" tone="accent">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    backgroundColor: colours.card,
    borderRadius: RADIUS.l,
    borderWidth: 1,
    borderColor: colours.line,
    padding: SPACE.l,
    gap: SPACE.s,
  },
}));
