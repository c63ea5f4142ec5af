import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

export function PageDots({ page, pages, label }: { page: number; pages: number; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {Array.from({ length: pages }, (_, index) => (
        <View key={index} style={[styles.dot, index === page && styles.current]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.s },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round, backgroundColor: colours.outline },
  current: { width: 24, backgroundColor: colours.accent },
}));
