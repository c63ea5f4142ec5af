import { useEffect, type ReactElement, type ReactNode, type RefObject } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector, type ManualGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { TaskCard } from '@/components/tasks/TaskCard';
import { RADIUS, SPACE } from '@/constants/theme';
import { taskView } from '@/domain/tasks/taskView';
import { themedStyles } from '@/hooks/useTheme';
import { useListSnapshot } from '@/store/lists/listSnapshot';

import { keepHeldTouches } from './holdTouch';
import type { RowDrag } from './rowDrag';

type Point = { x: number; y: number };

/** It only watches a touch until a row has been lifted, so it never competes with a swipe or a scroll. */
function dragGesture(
  { move, release }: RowDrag,
  lifted: SharedValue<boolean>,
  start: SharedValue<Point>,
  travel: SharedValue<number>,
): ManualGesture {
  return Gesture.Manual()
    .runOnJS(Platform.OS === 'web')
    .onTouchesDown(({ allTouches: [touch] }) => {
      'worklet';
      if (lifted.get()) return;
      start.set({ x: touch.absoluteX, y: touch.absoluteY });
      travel.set(0);
    })
    .onTouchesMove(({ allTouches: [touch] }, gesture) => {
      'worklet';
      if (!lifted.get()) return;
      gesture.activate();
      travel.set(touch.absoluteY - start.get().y);
      scheduleOnRN(move, touch.absoluteX - start.get().x, travel.get());
    })
    .onTouchesUp((_, gesture) => {
      'worklet';
      scheduleOnRN(release, true);
      gesture.fail();
    })
    .onTouchesCancelled(() => {
      'worklet';
      scheduleOnRN(release, false);
    });
}

const ignore = (): void => {};

/** A copy of the held row, which follows the finger above the list. */
function LiftedRow({ id, top, travel }: { id: string; top: number; travel: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const view = useListSnapshot(({ groups }) => taskView(groups, id));
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: travel.get() }, { scale: 1.02 }] }));
  return (
    <Animated.View testID="lifted-row" aria-hidden style={[styles.lifted, { top }, following]}>
      <View style={styles.shadow} />
      {view && <TaskCard held={view} act={ignore} />}
    </Animated.View>
  );
}

interface Props {
  rowDrag: RowDrag;
  frameRef: RefObject<View | null>;
  children: ReactNode;
}

/** A list's frame, with the one gesture that drags any of its rows. A gesture in each row would slow their mounting. */
export function DragFrame({ rowDrag, frameRef, children }: Props): ReactElement {
  const styles = useStyles();
  const { store } = rowDrag;
  const id = useStore(store, ({ drag }) => drag?.id);
  const place = useStore(store, ({ drag }) => drag?.place);
  const lifted = useSharedValue(false);
  const start = useSharedValue<Point>({ x: 0, y: 0 });
  const travel = useSharedValue(0);

  useEffect(() => store.subscribe(({ drag }) => lifted.set(drag !== null)), [store, lifted]);
  useEffect(() => {
    if (frameRef.current) return keepHeldTouches(frameRef.current, () => store.getState().drag !== null);
  }, [frameRef, store]);

  return (
    <GestureDetector gesture={dragGesture(rowDrag, lifted, start, travel)} touchAction="pan-y">
      <View ref={frameRef} collapsable={false} style={styles.frame}>
        {children}
        {id && place && <LiftedRow id={id} top={place.top} travel={travel} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: { flex: 1, overflow: 'hidden' },
  lifted: { position: 'absolute', left: SPACE.l, right: SPACE.l, pointerEvents: 'none' },
  shadow: {
    position: 'absolute',
    inset: 0,
    marginBottom: SPACE.s,
    borderRadius: RADIUS.l,
    boxShadow: `0 6px 18px ${colours.shadow}`,
  },
}));
