import { useIsFocused } from 'expo-router';
import { createRef, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useCelebration, type Celebration, type Origin } from '@/store/rewards/celebration';

import { FLIGHT_MS, type Point } from './Flight';
import { CELEBRATION_MS, RewardBurst, type BurstProps } from './RewardBurst';
import { TargetsContext, type Targets } from './targets';

/** The centre of a view, or of the square at its start when it is wide, and its corner. */
function locate(ref: Origin | undefined): Promise<{ centre: Point; corner: Point } | null> {
  return new Promise((resolve) => {
    if (!ref?.current) return resolve(null);
    ref.current.measureInWindow((x, y, width, height) =>
      resolve({ centre: { x: x + Math.min(width, height) / 2, y: y + height / 2 }, corner: { x, y } }),
    );
  });
}

async function plan(celebration: Celebration, layer: Origin, targets: Targets): Promise<BurstProps | null> {
  const refs = [layer, celebration.origin, targets.xp, targets.coins, targets.bloom, targets.companion];
  const [frame, ...spots] = await Promise.all(refs.map(locate));
  const points = spots.flatMap((spot) =>
    frame && spot ? { x: spot.centre.x - frame.corner.x, y: spot.centre.y - frame.corner.y } : [],
  );
  if (points.length < spots.length) return null;
  const [origin, xp, coins, bloom, companion] = points;
  return { celebration, places: { origin, xp, coins, bloom, companion } };
}

function BurstLayer({ targets }: { targets: Targets }): ReactElement {
  const layer = useRef<View>(null);
  const [bursts, setBursts] = useState<BurstProps[]>([]);
  const wanted = useIsFocused();
  const still = useReducedMotion();

  useEffect(() => {
    if (!wanted || still) return;
    return useCelebration.subscribe(async ({ celebration }) => {
      const burst = celebration && (await plan(celebration, layer, targets));
      if (!burst) return;
      setBursts((others) => [...others, burst]);
      const lasts = celebration.kind === 'bloom' || celebration.kind === 'stage' ? CELEBRATION_MS : FLIGHT_MS;
      setTimeout(() => setBursts((all) => all.filter((other) => other !== burst)), lasts + 100);
    });
  }, [still, targets, wanted]);

  return (
    <View ref={layer} testID="reward-sky" aria-hidden collapsable={false} style={styles.layer}>
      {bursts.map((burst) => (
        <RewardBurst key={burst.celebration.turn} {...burst} />
      ))}
    </View>
  );
}

/** A screen on which rewards fly from a tick to their counters. They pass over it and catch no touch. */
export function RewardStage({ children }: { children: ReactNode }): ReactElement {
  const [targets] = useState<Targets>(() => ({
    xp: createRef(),
    coins: createRef(),
    bloom: createRef(),
    companion: createRef(),
  }));
  return (
    <TargetsContext value={targets}>
      {children}
      <BurstLayer targets={targets} />
    </TargetsContext>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
