import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useKeyboardOpen } from '@/components/ui/keyboard';
import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useIsShort } from '@/hooks/useIsShort';
import { themedStyles } from '@/hooks/useTheme';

interface Props {
  picture(size: number): ReactNode;
  title: string;
  body: string;
  children?: ReactNode;
}

export function WelcomeCard({ picture, title, body, children }: Props): ReactElement {
  const styles = useStyles();
  const typing = useKeyboardOpen();
  const disc = useIsShort() || typing ? 120 : 220;
  return (
    <View style={styles.card}>
      <View style={[styles.disc, { width: disc, height: disc }]}>{picture(disc * 0.76)}</View>
      <LiveText role="heading" variant="title" centred>
        {title}
      </LiveText>
      <Text tone="muted" centred>
        {body}
      </Text>
      {children}
    </View>
  );
}

export function PageDots({ page, pages, label }: { page: number; pages: number; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {Array.from({ length: pages }, (_, index) => (
        <View key={index} style={[styles.dot, index === page && styles.current]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { flexGrow: 1, justifyContent: 'center', gap: SPACE.m, padding: SPACE.xl, paddingVertical: SPACE.s },
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.s,
    borderRadius: RADIUS.round,
    backgroundColor: colours.accentSoft,
  },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.s },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round, backgroundColor: colours.outline },
  current: { width: 24, backgroundColor: colours.accent },
}));
