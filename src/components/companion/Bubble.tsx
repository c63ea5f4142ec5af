import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { useRecords, useSetting } from '@/store/records/recordStore';
import { useCelebration } from '@/store/rewards/celebration';
import { useClock } from '@/store/time/clock';

function useRestingMood(): 'morning' | 'afternoon' | 'evening' | 'underway' | 'full' {
  const target = useSetting('bloomTarget');
  const { day, time } = useClock();
  const greeting = time < '05:00' || time >= '18:00' ? 'evening' : time < '12:00' ? 'morning' : 'afternoon';
  return useRecords(({ data }) => {
    const done = data.bloom[day] ?? 0;
    return done >= target ? 'full' : done > 0 ? 'underway' : greeting;
  });
}

/** What the companion has to say. It is never sad, and never mentions time away. */
export function Bubble(): ReactElement {
  const t = useT();
  const styles = useStyles();
  const celebration = useCelebration((state) => state.celebration);
  const mood = useRestingMood();
  const lines = celebration && t(`rewards.cheers.${celebration.kind}`, { returnObjects: true });
  return (
    <View style={styles.bubble}>
      <View style={styles.tail} />
      <Text testID="bubble" variant="label" tone={celebration ? 'accent' : 'text'} maxFontSizeMultiplier={1.1}>
        {celebration && lines ? lines[celebration.turn % lines.length] : t(`rewards.resting.${mood}`)}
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
