import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { somedayOffer } from '@/domain/today/somedayOffer';
import { useT } from '@/hooks/useT';
import { useListSnapshot } from '@/store/lists/listSnapshot';
import { rescheduleTask } from '@/store/tasks/taskActions';
import { useClock } from '@/store/time/clock';
import { changeDayChoices, useDayChoices } from '@/store/today/dayChoices';

import { Offer, OFFER_BUTTON } from './Offer';

/** Once Today is done, the companion offers one task from Someday. It asks once a day, whatever the answer. */
export function SomedayOffer(): ReactElement | null {
  const t = useT();
  const now = useClock();
  const groups = useListSnapshot((snapshot) => snapshot.groups);
  const choices = useDayChoices();
  const task = choices && !choices.somedayAnswered ? somedayOffer(groups, now) : null;
  if (!task) return null;

  const answer = (): void => changeDayChoices({ somedayAnswered: true });
  return (
    <Offer testID="someday-offer" art="basket" title={task.title} body={t('today.someday.offer')}>
      <Button
        testID="someday-accept"
        kind="soft"
        label={t('today.someday.accept')}
        onPress={() => {
          answer();
          rescheduleTask(task.id, now.day);
        }}
        style={OFFER_BUTTON}
      />
      <Button
        testID="someday-decline"
        kind="quiet"
        label={t('today.someday.decline')}
        onPress={answer}
        style={OFFER_BUTTON}
      />
    </Offer>
  );
}
