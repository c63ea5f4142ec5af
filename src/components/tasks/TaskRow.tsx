import { memo, useRef, useState, type ReactElement } from 'react';
import type { View } from 'react-native';

import { wholeTask } from '@/domain/tasks/finishing';
import { taskView } from '@/domain/tasks/taskView';
import type { Side } from '@/hooks/useSwipe';
import { finishItem, reopenItem } from '@/store/tasks/finishing';
import { usePostponing } from '@/store/lists/listView';
import { useListSnapshot } from '@/store/lists/listSnapshot';

import { ClosingGap } from '@/components/lists/ClosingGap';
import type { Gap } from '@/components/lists/useClosingGaps';
import { dismissSwipeHint } from './SwipeHint';
import { SwipeRow } from './SwipeRow';
import { TaskCard } from './TaskCard';

/**
 * A task in any list: its card, and what a swipe on it does. A swipe is slow to mount, so one waits here with no card
 * for a task that is being typed, and for one that has left and that Undo may bring back.
 */
export const TaskRow = memo(function TaskRow({ id, gap }: { id: string; gap?: Gap }): ReactElement {
  const shown = useListSnapshot(({ groups }) => (gap ? null : taskView(groups, id)));
  const [closed, setClosed] = useState<Gap>();
  const tick = useRef<View>(null);

  function act(side: Side): void {
    const view = taskView(useListSnapshot.getState().groups, id);
    if (side === 'left') usePostponing.setState({ task: view?.task ?? null });
    else if (view?.finish) reopenItem(wholeTask(id));
    else finishItem(wholeTask(id), tick);
  }
  function swiped(side: Side): void {
    act(side);
    dismissSwipeHint();
  }

  if (gap && gap !== closed) return <ClosingGap gap={gap} onClosed={setClosed} />;
  return (
    <SwipeRow finished={Boolean(shown?.finish)} onSwipe={swiped}>
      {shown && <TaskCard shown={shown} tick={tick} act={act} />}
    </SwipeRow>
  );
});
