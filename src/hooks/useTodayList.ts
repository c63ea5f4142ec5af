import { todayList, type TodayList } from '@/domain/today/todayList';
import { useListSnapshot } from '@/store/lists/listSnapshot';

import { usePresentMinute } from './usePresentMinute';

export function useTodayList(): TodayList {
  const groups = useListSnapshot((snapshot) => snapshot.groups);
  return todayList(groups, usePresentMinute());
}
