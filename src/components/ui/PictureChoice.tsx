import type { ReactElement, ReactNode } from 'react';

import { RADIUS, SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';

import { PlusBadge } from './PlusBadge';
import { Press } from './Press';
import { Text } from './Text';

interface Props {
  testID: string;
  name: string;
  detail?: string;
  selected: boolean;
  locked?: boolean;
  onPress(): void;
  children: ReactNode;
}

/** A companion, an outfit or a world to choose by its picture. */
export function PictureChoice({ testID, name, detail, selected, locked, onPress, children }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <Press
      testID={testID}
      role="radio"
      aria-checked={selected}
      aria-label={locked ? t('common.needsPlus', { name }) : undefined}
      onPress={onPress}
      style={[styles.choice, selected && styles.selected]}
    >
      {children}
      <Text variant="label" tone={selected ? 'accent' : 'text'} centred style={styles.name}>
        {name}
      </Text>
      {detail && (
        <Text variant="detail" tone="muted" centred>
          {detail}
        </Text>
      )}
      {locked && <PlusBadge />}
    </Press>
  );
}

const useStyles = themedStyles((colours) => ({
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.s,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.l,
    borderWidth: 1.5,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  name: { maxWidth: '100%' },
  selected: { borderColor: colours.accent, backgroundColor: colours.accentSoft },
}));
