import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { oneThingOrder, withPassed } from '@/domain/today/oneThing';
import { todayList, type DueSoon } from '@/domain/today/todayList';
import { useListSnapshot } from '@/store/lists/listSnapshot';
import { changeDayChoices, loadDayChoices, readDayChoices, type DayChoices } from '@/store/today/dayChoices';

import { usePresentMinute } from './usePresentMinute';

interface OneThing {
  taskId: string | undefined;
  comingUp: DueSoon[];
  /** Absent when there is no other task. */
  showAnother?(): void;
}

/** The task on the card. It stays until it is finished, put off or passed over, and Undo brings it back. */
export function useOneThing(choices: DayChoices): OneThing {
  const groups = useListSnapshot((snapshot) => snapshot.groups);
  const now = usePresentMinute();
  const list = todayList(groups, now);
  const order = oneThingOrder(groups, list, now, choices);
  const { shownIds } = choices;
  const taskId = shownIds.find((id) => order.includes(id)) ?? order.at(0);

  useEffect(() => {
    if (taskId && !shownIds.includes(taskId)) changeDayChoices({ shownIds: [...shownIds, taskId] });
  }, [taskId, shownIds]);
  useEffect(() => () => changeDayChoices({ shownIds: [] }), []);

  const showAnother =
    taskId && order.length > 1 ? () => changeDayChoices({ ...withPassed(choices, taskId), shownIds: [] }) : undefined;
  return { taskId, comingUp: list.comingUp, showAnother };
}

/** For Today: an app that was closed on One thing opens on it again, unless it was opened for something else. */
export function useReturnToOneThing(): void {
  const navigation = useNavigation();
  const { add } = useLocalSearchParams<{ add?: string }>();
  const reopen = useEffectEvent(() => {
    if (readDayChoices().shownIds.length > 0 && navigation.isFocused()) router.navigate('/one-thing');
  });
  const load = useEffectEvent(() => loadDayChoices().then(add ? undefined : () => reopen()));
  useEffect(() => void load(), []);
}
