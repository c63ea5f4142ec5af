import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip, Chips } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { changeTask } from '@/domain/tasks/tasks';
import { openTasks } from '@/domain/tasks/taskView';
import { createMemoryReminders } from '@/services/reminders/memory';
import { systemReminders } from '@/services/reminders/system';
import { currentContext, dispatch } from '@/store/records/recordStore';
import { askPermission, refreshReminders, useReminderState } from '@/store/reminders/reminders';

const SOURCES = ['system', 'granted', 'denied'] as const;
const RING_AFTER_MS = 5000;

async function switchTo(source: (typeof SOURCES)[number]): Promise<void> {
  const service = source === 'system' ? systemReminders : createMemoryReminders(source);
  if (source !== 'system') await service.requestPermission();
  useReminderState.setState({ service });
  await refreshReminders();
}

/** Gives the first open task a real reminder, so that its tap and its buttons can be tried. */
async function ringSoon(): Promise<string> {
  await askPermission();
  const { data, now } = currentContext();
  const task = openTasks(data.groups, now).at(0)?.task;
  if (!task) return 'Add a task first';
  // A snooze's end is the one reminder that need not fall on a whole minute.
  const soon = {
    dueDate: now.day,
    dueTime: now.time,
    reminderOffsetMin: 0,
    snoozedUntil: now.at + RING_AFTER_MS,
  } as const;
  dispatch((context) => changeTask(context, task.id, soon));
  return `“${task.title}” rings in five seconds`;
}

async function countPending(): Promise<string> {
  await refreshReminders();
  const held = await useReminderState.getState().service.held();
  return `${held.filter(({ shown }) => !shown).length} scheduled`;
}

export function ReminderSwitches(): ReactElement {
  const source = useReminderState(({ service, permission }) => (service === systemReminders ? 'system' : permission));
  const [result, setResult] = useState('');
  return (
    <>
      <Text variant="strong">Reminders</Text>
      <Chips label="Reminders">
        {SOURCES.map((name) => (
          <Chip
            key={name}
            testID={`debug-reminders-${name}`}
            label={name === 'system' ? 'System' : `In memory, ${name}`}
            selected={name === source}
            onPress={() => switchTo(name)}
          />
        ))}
      </Chips>
      <Button testID="debug-reminders-ring" kind="soft" label="Ring soon" onPress={() => ringSoon().then(setResult)} />
      <Button
        testID="debug-reminders-count"
        kind="soft"
        label="Count scheduled"
        onPress={() => countPending().then(setResult)}
      />
      {result !== '' && <Text testID="debug-reminders-result">{result}</Text>}
    </>
  );
}
