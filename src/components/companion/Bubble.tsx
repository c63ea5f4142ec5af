import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { idleLine, lineAbout } from '@/domain/companion/lines';
import { usePresentMinute } from '@/hooks/usePresentMinute';
import { themedStyles } from '@/hooks/useTheme';
import { LINES } from '@/locales/lines';
import { greet, hush, useRemark } from '@/store/companion/speech';
import { useActiveCompanion, useRecords, useSetting } from '@/store/records/recordStore';
import { useFormat } from '@/store/ui/locale';

const REMARK_MS = 5000;

/** What the companion has to say. It is never sad, and never mentions time away or what is undone. */
export function Bubble(): ReactElement {
  const styles = useStyles();
  const lines = LINES[useFormat(({ language }) => language)]();
  const id = useActiveCompanion();
  const now = usePresentMinute();
  const target = useSetting('bloomTarget');
  const bloom = useRecords(({ data }) => {
    const done = data.bloom[now.day] ?? 0;
    return done >= target ? 'full' : done > 0 ? 'underway' : 'empty';
  });
  const remark = useRemark((state) => state.remark);
  const inView = useIsFocused();

  useEffect(() => greet(now.day), [now.day]);
  useEffect(() => {
    // News from another screen waits until it can be seen.
    if (!remark || !inView) return;
    const timer = setTimeout(hush, REMARK_MS);
    return () => clearTimeout(timer);
  }, [remark, inView]);

  return (
    <View style={styles.bubble}>
      <View style={styles.tail} />
      <Text testID="bubble" variant="label" tone={remark ? 'accent' : 'text'} maxFontSizeMultiplier={1.1}>
        {remark ? lineAbout(lines, id, remark.topic, remark.turn) : idleLine(lines, id, now, bloom)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs + 1,
    borderRadius: RADIUS.m,
    backgroundColor: colours.card,
  },
  tail: {
    position: 'absolute',
    left: -4,
    bottom: 10,
    width: 10,
    height: 10,
    borderRadius: 2,
    backgroundColor: colours.card,
    transform: [{ rotate: '45deg' }],
  },
}));
