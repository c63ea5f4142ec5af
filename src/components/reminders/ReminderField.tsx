import { type ReactElement, useState } from 'react';

import { Chip, Chips } from '@/components/ui/Chip';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { nextReminderAt } from '@/domain/reminders/reminders';
import { changeTask, setReminder } from '@/domain/tasks/tasks';
import { taskView } from '@/domain/tasks/taskView';
import { usePresentMinute } from '@/hooks/usePresentMinute';
import { useT } from '@/hooks/useT';
import { dispatch, useRecords } from '@/store/records/recordStore';
import { acknowledgeSilent, askPermission, useDeliveryProblem, useReminderState } from '@/store/reminders/reminders';
import { useFormat } from '@/store/ui/locale';
import { REMINDER_OFFSETS, type ReminderOffset, type Task } from '@/types/records';

import { PermissionNote } from './PermissionNote';

export function ReminderField({ task }: { task: Task }): ReactElement {
  const t = useT();
  const format = useFormat();
  const now = usePresentMinute();
  const groups = useRecords(({ data }) => data.groups);
  const granted = useReminderState(({ permission }) => permission === 'granted');
  const problem = useDeliveryProblem();
  const [toggled, setToggled] = useState(false);
  const on = task.reminderOffsetMin !== null;

  function status(): string | undefined {
    if (!on) return t('reminders.off');
    if (taskView(groups, task.id)?.finish) return t('reminders.finished');
    if (task.dueDate === null) return t('reminders.resting');
    const next = nextReminderAt(groups, task, now);
    if (next === null) return t('reminders.passed');
    return granted ? t('reminders.next', { when: format.instant(next, now) }) : undefined;
  }

  const choose = (offset: ReminderOffset | null): void =>
    void dispatch((context) => setReminder(context, task.id, offset));

  function toggle(wanted: boolean): void {
    setToggled(true);
    choose(wanted ? 0 : null);
    if (!wanted) return;
    acknowledgeSilent();
    void askPermission();
  }

  return (
    <>
      <ToggleRow
        testID="reminder-toggle"
        icon="notifications"
        tint="honey"
        title={t('reminders.toggle')}
        subtitle={status()}
        on={on}
        onChange={toggle}
      />
      {on && problem && (
        <PermissionNote
          testID="reminder-note"
          problem={problem}
          text={t(`reminders.notes.${problem}`)}
          reveal={toggled}
        />
      )}
      {on && (
        <Chips label={t('reminders.when')}>
          {REMINDER_OFFSETS.map((offset) => (
            <Chip
              key={offset}
              testID={`reminder-offset-${offset}`}
              label={t(`reminders.offsets.min${offset}`)}
              selected={offset === task.reminderOffsetMin}
              onPress={() => choose(offset)}
            />
          ))}
        </Chips>
      )}
      {on && (
        <ToggleRow
          testID="reminder-nudge"
          icon="repeat"
          tint="honey"
          title={t('reminders.nudge')}
          subtitle={t('reminders.nudgeAbout')}
          on={Boolean(task.nudge)}
          onChange={(nudge) => dispatch((context) => changeTask(context, task.id, { nudge }))}
        />
      )}
    </>
  );
}
