import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

interface Props extends ViewProps {
  /** How much of it is filled, from 0 to 1. */
  share: number;
  colour: string;
}

export function Meter({ share, colour, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${share * 100}%`, backgroundColor: colour }]} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { height: 12, borderRadius: RADIUS.round, backgroundColor: colours.line, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.round },
}));
