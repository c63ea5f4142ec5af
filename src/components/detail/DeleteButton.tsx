import { type ReactElement, useState } from 'react';

import { DeleteDialog } from '@/components/tasks/DeleteDialog';
import { Button } from '@/components/ui/Button';
import { useT } from '@/hooks/useT';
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
      {asking && <DeleteDialog task={task} done={done} onChoose={leaveBy} onClose={() => setAsking(false)} />}
    </>
  );
}
