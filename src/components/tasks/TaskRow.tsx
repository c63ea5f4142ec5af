import { memo, useRef, type ReactElement } from 'react';
import type { View } from 'react-native';

import { wholeTask } from '@/domain/finishing';
import { taskView } from '@/domain/taskView';
import type { Side } from '@/hooks/useSwipe';
import { finishItem, reopenItem } from '@/store/finishing';
import { usePostponing } from '@/store/listView';
import { useShown } from '@/store/shown';

import { dismissSwipeHint } from './SwipeHint';
import { SwipeRow } from './SwipeRow';
import { TaskCard } from './TaskCard';

/** A task in any list: its card, and what a swipe on it does. */
export const TaskRow = memo(function TaskRow({ id }: { id: string }): ReactElement | null {
  const shown = useShown(({ groups }) => taskView(groups, id));
  const tick = useRef<View>(null);
  const finished = Boolean(shown?.finish);

  function act(side: Side): void {
    if (side === 'left') usePostponing.setState({ task: taskView(useShown.getState().groups, id)?.task ?? null });
    else if (finished) reopenItem(wholeTask(id));
    else finishItem(wholeTask(id), tick);
  }
  function swiped(side: Side): void {
    act(side);
    dismissSwipeHint();
  }

  return (
    shown && (
      <SwipeRow finished={finished} onSwipe={swiped}>
        <TaskCard shown={shown} tick={tick} act={act} />
      </SwipeRow>
    )
  );
});
