import type { ReactElement } from 'react';

import { CardScreen } from '@/components/today/CardScreen';
import { ReviewActions } from '@/components/today/ReviewActions';
import { SingleTaskCard } from '@/components/today/SingleTaskCard';
import { taskView } from '@/domain/tasks/taskView';
import { useT } from '@/hooks/useT';
import { useTodayList } from '@/hooks/useTodayList';
import { useListSnapshot } from '@/store/lists/listSnapshot';

/** Still around, a task at a time. Every answer takes the task out of it, which brings the next. */
export default function StillAroundReview(): ReactElement {
  const t = useT();
  const task = useTodayList().stillAround.at(0);
  const held = useListSnapshot(({ groups }) => (task ? taskView(groups, task.id) : null));
  return (
    <CardScreen
      title={t('tasks.stillAround')}
      says={t('today.review.says')}
      taskTitle={task?.title}
      whenEmpty={{ title: t('today.review.emptyTitle'), says: t('today.review.emptyBody') }}
      actions={task && <ReviewActions task={task} />}
    >
      {held && <SingleTaskCard key={held.task.id} held={held} />}
    </CardScreen>
  );
}
