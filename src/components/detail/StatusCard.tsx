import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { isSnoozed } from '@/domain/lists/lists';
import { isRoutine, splitId } from '@/domain/routines/ids';
import type { TaskView } from '@/domain/tasks/parts';
import { momentOf } from '@/domain/time/calendar';
import { useLastDone } from '@/hooks/useLastDone';
import { useT } from '@/hooks/useT';
import { wakeTask } from '@/store/tasks/taskActions';
import { useClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';
import type { Task } from '@/types/records';
import type { Instant, Moment } from '@/types/time';

function DoneCard({ testID, title, when }: { testID: string; title: string; when: Moment }): ReactElement {
  const format = useFormat();
  const now = useClock();
  const subtitle = format.dateAndTime(when.date, when.time, now);
  return (
    <Card>
      <Row testID={testID} icon="checkmark-done" tint="leaf" title={title} subtitle={subtitle} />
    </Card>
  );
}

function LastDoneCard({ routineId }: { routineId: string }): ReactElement | null {
  const t = useT();
  const when = useLastDone(routineId);
  return when && <DoneCard testID="last-done" title={t('routines.lastDone')} when={when} />;
}

function SnoozedCard({ task: { id, title }, until }: { task: Task; until: Instant }): ReactElement {
  const t = useT();
  const format = useFormat();
  const now = useClock();
  const wake = (
    <Button
      testID="detail-wake"
      kind="soft"
      label={t('tasks.row.wake')}
      aria-label={t('tasks.row.wakeFor', { title })}
      onPress={() => wakeTask(id)}
    />
  );
  const subtitle = t('tasks.row.until', { when: format.instant(until, now) });
  return (
    <Card>
      <Row
        testID="detail-snoozed"
        icon="moon"
        tint="lilac"
        title={t('routines.snoozed')}
        subtitle={subtitle}
        end={wake}
      />
    </Card>
  );
}

/** When a task was finished, or else until when it is snoozed and when its routine was last done. Often nothing. */
export function StatusCard({ view: { task, finish } }: { view: TaskView }): ReactElement {
  const t = useT();
  const now = useClock();
  if (finish) return <DoneCard testID="done-at" title={t('routines.done')} when={momentOf(finish.at, now)} />;
  return (
    <>
      {isSnoozed(task, now) && <SnoozedCard task={task} until={task.snoozedUntil ?? now.at} />}
      {isRoutine(task) && <LastDoneCard routineId={splitId(task.id)[0]} />}
    </>
  );
}
