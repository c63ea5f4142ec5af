import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

/** A bar filled to a share from 0 to 1. */
export function Meter({ share, colour, ...props }: ViewProps & { share: number; colour: string }): ReactElement {
  const styles = useStyles();
  return (
    <View {...props} style={styles.track}>
      <View style={[styles.fill, { width: `${share * 100}%`, backgroundColor: colour }]} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { height: 12, borderRadius: RADIUS.round, backgroundColor: colours.line, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.round },
}));
