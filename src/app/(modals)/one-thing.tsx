import { useEffect, type ReactElement } from 'react';

import { OneThing } from '@/components/today/OneThing';
import { loadDayChoices, useDayChoices } from '@/store/today/dayChoices';

export default function OneThingScreen(): ReactElement | null {
  const choices = useDayChoices();
  useEffect(() => void loadDayChoices(), []);
  return choices && <OneThing choices={choices} />;
}
