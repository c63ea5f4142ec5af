import type { TFunction } from 'i18next';
import { createContext, use, type ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import type { DueSoon } from '@/domain/today/todayList';
import { useT } from '@/hooks/useT';

/** The tasks that are coming up, so that each row needs no clock of its own. */
export const ComingUpContext = createContext<DueSoon[]>([]);

export function dueInWords(t: TFunction, total: number): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return minutes === 0 ? t('lists.dueIn.now') : t('lists.dueIn.minutes', { minutes });
  return minutes === 0 ? t('lists.dueIn.hours', { hours }) : t('lists.dueIn.hoursAndMinutes', { hours, minutes });
}

/** "in 10 min", for a task that is coming up. */
export function DueIn({ taskId }: { taskId: string }): ReactElement | null {
  const t = useT();
  const minutes = use(ComingUpContext).find(({ task }) => task.id === taskId)?.minutes;
  if (minutes === undefined) return null;
  return (
    <Text testID="due-in" variant="label" tone="lilac">
      {dueInWords(t, minutes)}
    </Text>
  );
}
