import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useT } from '@/hooks/useT';
import { removeTask, skipTask } from '@/store/tasks/taskActions';
import type { Task } from '@/types/records';

interface Props {
  task: Task;
  done?: boolean;
  /** Given what the user chose, to run once the way is clear. */
  onChoose(action: () => void): void;
  onClose(): void;
}

export function DeleteDialog({ task, done, onChoose, onClose }: Props): ReactElement {
  const t = useT();
  const repeating = !done && task.repeat !== null && task.dueDate !== null;
  return (
    <Dialog
      title={t(repeating ? 'detail.delete.repeatingTitle' : 'detail.delete.title')}
      body={t(repeating ? 'detail.delete.repeatingBody' : 'detail.delete.body')}
      cancelLabel={t('detail.delete.keep')}
      onClose={onClose}
    >
      {repeating && (
        <Button testID="skip" label={t('tasks.later.skip')} onPress={() => onChoose(() => skipTask(task))} />
      )}
      <Button
        testID="confirm"
        kind={repeating ? 'soft' : 'primary'}
        label={t(repeating ? 'detail.delete.stop' : 'common.delete')}
        onPress={() => onChoose(() => removeTask(task.id))}
      />
    </Dialog>
  );
}
