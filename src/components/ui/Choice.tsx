import type { ReactElement } from 'react';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Press, type PressProps } from './Press';

/** One of several boxes that share a line, of which one is selected. */
export function Choice({ selected, style, ...props }: PressProps & { selected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Press role="radio" aria-checked={selected} {...props} style={[styles.box, selected && styles.selected, style]} />
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: RADIUS.l,
    borderWidth: 1.5,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  selected: { borderColor: colours.accent, backgroundColor: colours.accentSoft },
}));
