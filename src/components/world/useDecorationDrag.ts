import { type RefObject, useState } from 'react';
import type { View } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { ScenePoint, World } from '@/constants/catalogue';
import type { Decoration } from '@/constants/decorations';
import { slotNear } from '@/domain/world/world';
import { haptic } from '@/services/platform/haptics';
import { moveDecoration } from '@/store/world/world';

interface Finger {
  absoluteX: number;
  absoluteY: number;
}

export interface Carrying {
  carried: Decoration | null;
  /** Where the finger is, from the scene's top left corner. */
  point: SharedValue<ScenePoint>;
  lift(decoration: Decoration, finger: Finger): void;
  move(finger: Finger): void;
  /** With no finger the drag was interrupted, and nothing moves. */
  drop(decoration: Decoration, finger: Finger | null): void;
}

/** Dragging a decoration: let go inside the scene it takes the nearest slot, and outside it is put away. */
export function useDecorationDrag(
  world: World,
  scene: RefObject<View | null>,
  side: number,
  onLift: () => void,
): Carrying {
  const [carried, setCarried] = useState<Decoration | null>(null);
  const point = useSharedValue<ScenePoint>({ x: 0, y: 0 });

  // Measured each time, since the page under the scene can scroll.
  const locate = ({ absoluteX, absoluteY }: Finger, then: (found: ScenePoint) => void): void =>
    scene.current?.measure((_x, _y, _width, _height, left, top) => then({ x: absoluteX - left, y: absoluteY - top }));
  const move = (finger: Finger): void => locate(finger, (found) => point.set(found));

  return {
    carried,
    point,
    move,
    lift(decoration, finger) {
      move(finger);
      setCarried(decoration);
      onLift();
      haptic('light');
    },
    drop(decoration, finger) {
      setCarried(null);
      if (finger)
        locate(finger, ({ x, y }) => moveDecoration(decoration, slotNear(world, { x: x / side, y: y / side })));
    },
  };
}
