import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Row } from './Row';

interface Props extends Omit<ComponentProps<typeof Row>, 'end' | 'onPress'> {
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch. */
export function ToggleRow({ on, onChange, ...props }: Props): ReactElement {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
  return <Row {...props} role="switch" aria-checked={on} onPress={() => onChange(!on)} end={track} />;
}

const useStyles = themedStyles((colours) => ({
  track: { width: 50, padding: 3, borderRadius: RADIUS.round, backgroundColor: colours.outline },
  on: { backgroundColor: colours.leaf, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.round, backgroundColor: colours.card },
}));
