import { memo, type ReactElement, use, useRef } from 'react';
import type { View } from 'react-native';

import { HoldContext } from '@/components/lists/holdContext';
import { wholeTask } from '@/domain/tasks/finishing';
import { taskView } from '@/domain/tasks/taskView';
import type { Side } from '@/hooks/useSwipe';
import { useListSnapshot } from '@/store/lists/listSnapshot';
import { usePostponing } from '@/store/lists/listView';
import { finishItem, reopenItem } from '@/store/tasks/finishing';

import { dismissSwipeHint } from './SwipeHint';
import { SwipeRow } from './SwipeRow';
import { TaskCard } from './TaskCard';

/** A task in any list: its card, and what a swipe on it does. */
export const TaskRow = memo(function TaskRow({ id }: { id: string }): ReactElement | null {
  const held = useListSnapshot(({ groups }) => taskView(groups, id));
  const hold = use(HoldContext);
  const checkbox = useRef<View>(null);

  function act(side: Side): void {
    const view = taskView(useListSnapshot.getState().groups, id);
    if (side === 'left') usePostponing.setState({ task: view?.task ?? null });
    else if (view?.finish) reopenItem(wholeTask(id));
    else finishItem(wholeTask(id), checkbox);
  }
  function swiped(side: Side): void {
    act(side);
    dismissSwipeHint();
  }

  if (!held) return null;
  return (
    <SwipeRow finished={held.finish !== null} onSwipe={swiped}>
      <TaskCard held={held} checkbox={checkbox} act={act} onHold={() => hold(id, () => act('left'))} />
    </SwipeRow>
  );
});
