import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { LiveText } from '@/components/ui/LiveText';
import { Press } from '@/components/ui/Press';
import { SideBySide } from '@/components/ui/SideBySide';
import { RADIUS } from '@/constants/theme';
import type { CompanionLook } from '@/hooks/useCompanion';
import { useIsShort } from '@/hooks/useIsShort';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { haptic } from '@/services/platform/haptics';

import { Breathing } from './Breathing';
import { CompanionArt } from './CompanionArt';
import { Flourish, REACTION_MS, type Reaction } from './Flourish';

const to = (value: number, duration: number): number => withTiming(value, { duration });

/** The large companion, to pet and to play with. `children` stand beside the Play button. */
export function Playground({ look, children }: { look: CompanionLook; children: ReactNode }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const size = useIsShort() ? 150 : 230;
  const [happy, setHappy] = useState<{ reaction: Reaction; turn: number } | null>(null);
  const tilt = useSharedValue(0);
  const hop = useSharedValue(0);
  const moving = useAnimatedStyle(() => ({ transform: [{ translateY: hop.get() }, { rotate: `${tilt.get()}deg` }] }));

  useEffect(() => {
    if (!happy) return;
    const timer = setTimeout(() => setHappy(null), REACTION_MS);
    return () => clearTimeout(timer);
  }, [happy]);

  function react(reaction: Reaction): void {
    setHappy({ reaction, turn: (happy?.turn ?? 0) + 1 });
    haptic(reaction === 'petted' ? 'light' : 'firm');
    if (reaction === 'petted') tilt.set(withSequence(to(-6, 120), to(6, 200), to(-3, 180), to(0, 160)));
    else hop.set(withSequence(to(0, 40), withRepeat(withSequence(to(-size / 9, 200), to(0, 180)), 3)));
  }
  const play = (): void => react('played');

  return (
    <>
      <Press
        testID="pet"
        aria-label={t('companion.pet', { name: look.label })}
        onPress={() => react('petted')}
        onLongPress={play}
        pressedStyle={styles.pressed}
        style={[styles.disc, { width: size * 1.14, height: size * 1.14 }]}
      >
        <View style={[styles.untouched, { marginTop: -size * 0.1 }]}>
          <Animated.View style={[styles.body, moving]}>
            <Breathing>
              <CompanionArt look={look} mood={happy ? 'glad' : 'calm'} size={size} />
            </Breathing>
          </Animated.View>
          {happy && <Flourish key={happy.turn} reaction={happy.reaction} size={size} />}
        </View>
      </Press>
      <LiveText testID="reaction" variant="detail" tone={happy ? 'accent' : 'muted'} centred>
        {t(`companion.${happy?.reaction ?? 'invitation'}`, { name: look.name })}
      </LiveText>
      <SideBySide>
        <Button testID="play" icon="tennisball-outline" label={t('companion.play')} onPress={play} onLongPress={play} />
        {children}
      </SideBySide>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  disc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colours.accentSoft,
  },
  pressed: { transform: [{ scale: 0.98 }] },
  // A long press on a picture would open the browser's menu.
  untouched: { pointerEvents: 'none' },
  body: { transformOrigin: '50% 90%' },
}));
