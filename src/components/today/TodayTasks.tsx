import type { ReactElement } from 'react';

import { ImportOffer } from '@/components/importing/ImportOffer';
import { TaskList } from '@/components/lists/TaskList';
import { SwipeHint } from '@/components/tasks/SwipeHint';
import { keyOfRow } from '@/domain/lists/rows';
import { LONG_TODAY } from '@/domain/today/lighten';
import { useOpenRows } from '@/hooks/useListRows';
import { noteTodayScroll } from '@/store/today/headerFold';

import { SomedayOffer } from './SomedayOffer';
import { TodayActions } from './TodayActions';
import { TodayHeader } from './TodayHeader';

export function TodayTasks(): ReactElement {
  const { list, rows } = useOpenRows('today', null);
  const count = list.comingUp.length + list.due.length + list.stillAround.length;
  const allDone = rows.some((row) => keyOfRow(row) === 'empty:allDone');
  const [hasTasks, isLong] = [count > 0, count >= LONG_TODAY];
  const header = (
    <>
      <TodayHeader />
      {hasTasks && <TodayActions offersLighten={isLong} />}
    </>
  );
  const footer = hasTasks ? <SwipeHint /> : allDone ? <SomedayOffer /> : <ImportOffer />;
  return <TaskList rows={rows} comingUp={list.comingUp} header={header} footer={footer} onScroll={noteTodayScroll} />;
}
