import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useT } from '@/hooks/useT';
import { removeTask, skipTask } from '@/store/tasks/taskActions';
import type { Task } from '@/types/records';

interface Props {
  task: Task;
  done: boolean;
  /** Called just before the task goes. */
  onLeave(): void;
}

export function DeleteButton({ task, done, onLeave }: Props): ReactElement {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const repeating = !done && task.repeat !== null && task.dueDate !== null;

  function leaveBy(action: () => void): void {
    setAsking(false);
    onLeave();
    action();
  }

  return (
    <>
      <Button
        testID="delete"
        kind="quiet"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={t(repeating ? 'detail.delete.repeatingTitle' : 'detail.delete.title')}
          body={t(repeating ? 'detail.delete.repeatingBody' : 'detail.delete.body')}
          cancelLabel={t('detail.delete.keep')}
          onClose={() => setAsking(false)}
        >
          {repeating && (
            <Button testID="skip" label={t('tasks.later.skip')} onPress={() => leaveBy(() => skipTask(task))} />
          )}
          <Button
            testID="confirm"
            kind={repeating ? 'soft' : 'primary'}
            label={t(repeating ? 'detail.delete.stop' : 'common.delete')}
            onPress={() => leaveBy(() => removeTask(task.id))}
          />
        </Dialog>
      )}
    </>
  );
}
