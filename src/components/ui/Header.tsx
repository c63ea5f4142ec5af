import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useT } from '@/hooks/useT';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** A screen that was opened by a link has nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export const HEADER_HEIGHT = SIZE.target + SPACE.m;

interface Props {
  title?: string;
  /** The way out of a pushed screen, or of a modal. */
  leave?: 'back' | 'close';
  /** At the far end. */
  children?: ReactNode;
}

export function Header({ title, leave, children }: Props): ReactElement {
  const t = useT();
  const narrow = useIsNarrow();
  return (
    <View style={[styles.header, leave && styles.withButton]}>
      {leave && (
        <IconButton
          testID="back"
          icon={leave === 'back' ? 'chevron-back' : 'close'}
          tone="text"
          size={26}
          label={t(`common.${leave}`)}
          onPress={goBack}
        />
      )}
      <View style={styles.title}>
        {title && (
          <Text role="heading" variant={leave || narrow ? 'heading' : 'title'} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.xs,
    minHeight: HEADER_HEIGHT,
    paddingTop: SPACE.s,
    paddingBottom: SPACE.xs,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.s,
    zIndex: 1,
  },
  withButton: { paddingLeft: SPACE.xs },
  title: { flexGrow: 1, flexShrink: 1 },
});
