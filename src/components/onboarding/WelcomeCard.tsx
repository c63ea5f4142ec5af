import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useKeyboardOpen } from '@/components/ui/keyboard';
import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useIsShort } from '@/hooks/useIsShort';
import { themedStyles } from '@/hooks/useTheme';
import { focusHeading } from '@/services/platform/keyboardFocus';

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
  useEffect(() => focusHeading(), [title]);
  return (
    <View style={styles.card}>
      <View style={[styles.disc, { width: disc, height: disc }]}>{picture(disc * 0.76)}</View>
      <LiveText role="heading" aria-live="off" variant="title" centred>
        {title}
      </LiveText>
      <Text tone="muted" centred>
        {body}
      </Text>
      {children}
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
}));
