import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Art } from '@/components/ui/Art';
import { Text } from '@/components/ui/Text';
import { SPOT_ART } from '@/constants/art';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { type Celebration, isSmall } from '@/store/rewards/celebration';

import { Flight, type Point } from './Flight';
import type { Target } from './targets';

export const CELEBRATION_MS = 1600;

const CONFETTI = 14;
const PRIZES_WIDTH = 160;

export interface BurstProps {
  celebration: Celebration;
  places: Record<Target | 'origin', Point>;
}

function Prize({ of, count, small }: { of: 'xp' | 'coin'; count: number; small: boolean }): ReactElement {
  const styles = useStyles();
  const amount = `+${count}`;
  return (
    <View style={styles.prize}>
      <Art source={SPOT_ART[of]} size={small ? 16 : 24} />
      <Text variant={small ? 'label' : 'heading'} tone={of === 'xp' ? 'lilac' : 'honey'} allowFontScaling={false}>
        {amount}
      </Text>
    </View>
  );
}

/** Petals, hearts and stars that open out from the bloom or the companion, and drift down. */
function Confetti({ centre }: { centre: Point }): ReactElement[] {
  const art = [SPOT_ART.petal, SPOT_ART.xp, SPOT_ART.petal, SPOT_ART.heart];
  return Array.from({ length: CONFETTI }, (_, index) => {
    const angle = (2 * Math.PI * index) / CONFETTI;
    const reach = index % 2 ? 60 : 96;
    const via = { x: centre.x + reach * Math.cos(angle), y: centre.y + reach * Math.sin(angle) };
    const to = { x: via.x + 24 * Math.cos(angle), y: via.y + 110 };
    return (
      <Flight key={index} from={centre} via={via} to={to} duration={CELEBRATION_MS} spin={index % 2 ? 200 : -160}>
        <Art source={art[index % art.length]} size={index % 2 ? 18 : 24} />
      </Flight>
    );
  });
}

/** All that flies for one finish: XP and coins to their counters, a petal to the bloom, and a treat to the companion. */
export const RewardBurst = memo(function RewardBurst({
  celebration: { kind, paid },
  places,
}: BurstProps): ReactElement {
  // After a swipe the tick is still on its way back, and the prizes must not open out past the screen's edge.
  const origin = { ...places.origin, x: Math.min(places.origin.x, places.coins.x - PRIZES_WIDTH) };
  const small = isSmall(kind);
  const beside = (x: number, y: number): Point => ({ x: origin.x + x, y: origin.y + y });
  return (
    <>
      <Flight from={origin} via={beside(-8, -34)} to={places.companion}>
        <Art source={small ? SPOT_ART.drop : SPOT_ART.heart} size={small ? 18 : 26} />
      </Flight>
      <Flight from={origin} via={beside(24, -58)} to={places.bloom} spin={240}>
        <Art source={SPOT_ART.petal} size={small ? 18 : 24} />
      </Flight>
      <Flight from={origin} via={beside(72, -32)} to={places.xp}>
        <Prize of="xp" count={paid.xp} small={small} />
      </Flight>
      {paid.coins > 0 && (
        <Flight from={origin} via={beside(small ? 128 : 146, -26)} to={places.coins}>
          <Prize of="coin" count={paid.coins} small={small} />
        </Flight>
      )}
      {kind === 'bloom' && <Confetti centre={places.bloom} />}
      {kind === 'proud' && <Confetti centre={beside(110, 0)} />}
      {kind === 'stage' && <Confetti centre={places.companion} />}
    </>
  );
});

const useStyles = themedStyles((colours) => ({
  prize: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 2,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.s,
    borderRadius: RADIUS.round,
    backgroundColor: colours.card,
    boxShadow: `0 2px 8px ${colours.shadow}`,
  },
}));
