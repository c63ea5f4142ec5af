import type { ReactElement } from 'react';

import { RADIUS, SIZE, type Colours } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Press, type PressProps } from './Press';

interface Props extends PressProps {
  icon: IconName;
  label: string;
  tone?: keyof Colours;
  size?: number;
}

export function IconButton({ icon, label, tone, size = 22, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Press aria-label={label} pressedStyle={styles.pressed} {...props} style={[styles.button, style]}>
      <Icon name={icon} size={size} tone={tone} />
    </Press>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { backgroundColor: colours.pressed },
}));
