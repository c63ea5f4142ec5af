import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useIsShort } from '@/hooks/useIsShort';
import { themedStyles } from '@/hooks/useTheme';
import { focusHeading } from '@/services/platform/keyboardFocus';

const DISC = { smallest: 56, largest: 220 };

interface Props {
  picture(size: number): ReactNode;
  title: string;
  body: string;
  children?: ReactNode;
}

export function WelcomeCard({ picture, title, body, children }: Props): ReactElement {
  const styles = useStyles();
  const [disc, setDisc] = useState(0);
  useEffect(() => focusHeading(), [title]);
  return (
    <View style={styles.card}>
      {/* The picture takes what the words and the field leave. */}
      <View style={styles.room} onLayout={({ nativeEvent }) => setDisc(nativeEvent.layout.height)}>
        {disc >= DISC.smallest && (
          <View style={[styles.disc, { width: disc, height: disc }]}>{picture(disc * 0.76)}</View>
        )}
      </View>
      <LiveText role="heading" aria-live="off" variant={useIsShort() ? 'heading' : 'title'} centred>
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
  card: { flexGrow: 1, justifyContent: 'center', gap: SPACE.s, padding: SPACE.xl, paddingVertical: SPACE.s },
  room: { flexGrow: 1, maxHeight: DISC.largest, alignItems: 'center' },
  disc: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colours.accentSoft,
  },
}));
