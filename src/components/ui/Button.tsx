import type { ReactElement } from 'react';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Press, type PressProps } from './Press';
import { Text } from './Text';

const TONES = { primary: 'onFill', leaf: 'onFill', soft: 'accent', quiet: 'muted' } as const;

interface Props extends PressProps {
  label: string;
  kind?: keyof typeof TONES;
  icon?: IconName;
}

export function Button({ label, kind = 'primary', icon, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Press {...props} style={[styles.button, styles[kind], style]}>
      {icon && <Icon name={icon} tone={TONES[kind]} />}
      <Text variant="strong" tone={TONES[kind]} centred style={styles.label}>
        {label}
      </Text>
    </Press>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    minHeight: SIZE.button,
    borderRadius: RADIUS.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colours.accent },
  leaf: { backgroundColor: colours.leaf },
  soft: { backgroundColor: colours.accentSoft },
  quiet: {},
}));
