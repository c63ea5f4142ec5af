import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';

import { Choice } from './Choice';
import { PlusBadge } from './PlusBadge';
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
  return (
    <Choice
      testID={testID}
      selected={selected}
      aria-label={locked ? t('common.needsPlus', { name }) : undefined}
      onPress={onPress}
      style={styles.choice}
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
    </Choice>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 2, paddingVertical: SPACE.s, paddingHorizontal: SPACE.xs },
  name: { maxWidth: '100%' },
});
