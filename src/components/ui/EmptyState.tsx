import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPOT_ART, type SpotId } from '@/constants/art';
import { SPACE } from '@/constants/theme';
import { useIsShort } from '@/hooks/useIsShort';

import { Art } from './Art';
import { Text } from './Text';

interface Props {
  art: SpotId;
  title: string;
  body?: string;
  children?: ReactNode;
}

export function EmptyState({ art, title, body, children }: Props): ReactElement {
  const short = useIsShort();
  return (
    <View testID="empty-state" style={[styles.empty, short && styles.short]}>
      <Art source={SPOT_ART[art]} size={short ? 72 : 128} />
      <Text variant="heading" centred>
        {title}
      </Text>
      {body && (
        <Text tone="muted" centred>
          {body}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACE.s, paddingHorizontal: SPACE.xl, paddingVertical: SPACE.xxl },
  short: { paddingVertical: SPACE.s },
});
