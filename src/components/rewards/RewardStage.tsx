import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { type Celebration, isLarge, type Origin, useCelebration } from '@/store/rewards/celebration';

import { FLIGHT_MS, type Point } from './Flight';
import { type BurstProps, CELEBRATION_MS, RewardBurst } from './RewardBurst';
import { type Targets, TargetsContext } from './targets';

type Frame = Point & { width: number; height: number };

const measure = (view: View | null | undefined): Promise<Frame | null> =>
  new Promise((resolve) =>
    view ? view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })) : resolve(null),
  );

async function plan(celebration: Celebration, layer: Origin, targets: Targets): Promise<BurstProps | null> {
  const goals = [targets.xp, targets.coins, targets.bloom, targets.companion].map(
    (views) => views.at(-1) ?? targets.bloom.at(-1),
  );
  const [frame, from, ...spots] = await Promise.all(
    [layer.current, celebration.origin?.current, ...goals].map(measure),
  );
  if (!frame || !spots.every((spot) => spot !== null)) return null;
  /** The centre of a view, or of the square at its start when it is wide. */
  const centre = ({ x, y, width, height }: Frame): Point => ({
    x: x - frame.x + Math.min(width, height) / 2,
    y: y - frame.y + height / 2,
  });
  const [xp, coins, bloom, companion] = spots.map(centre);
  // A button that finishes a task can be gone by now.
  const origin = from ? centre(from) : { x: frame.width / 4, y: frame.height / 2 };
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
      const lasts = isLarge(celebration.kind) ? CELEBRATION_MS : FLIGHT_MS;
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
  const [targets] = useState<Targets>(() => ({ xp: [], coins: [], bloom: [], companion: [] }));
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
