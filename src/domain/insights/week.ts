import { profileOf } from '@/domain/profile/profile';
import type { Data } from '@/domain/records/data';
import { ownerOf } from '@/domain/records/groups';
import { taskView } from '@/domain/tasks/taskView';
import { shiftDay } from '@/domain/time/calendar';
import type { Category } from '@/types/records';
import type { Day } from '@/types/time';

const TOP_CATEGORIES = 3;

export interface Week {
  days: { day: Day; finished: number }[];
  finished: number;
  focusMinutes: number;
  topCategories: { category: Category; finished: number }[];
}

/** The seven days from `start`, which history must reach back to. Like the bloom, it counts tasks and steps. */
export function weekFrom(data: Data, start: Day): Week {
  const days = Array.from({ length: 7 }, (_, index) => shiftDay(start, index)).map((day) => ({
    day,
    finished: data.bloom[day] ?? 0,
  }));
  const end = days[6].day;
  const { categories, categoryById } = profileOf(data);
  const byCategory = new Map<Category | undefined, number>();
  let focusMinutes = 0;
  for (const [id, group] of data.groups) {
    const rewards = group.filter(
      (record) => record.type === 'reward' && !record.deleted && record.day >= start && record.day <= end,
    ).length;
    if (rewards === 0) continue;
    for (const record of group) if (record.type === 'focus') focusMinutes += record.actualMin;
    const category = categoryById.get((taskView(data.groups, id)?.task ?? ownerOf(group))?.categoryId ?? null);
    byCategory.set(category, (byCategory.get(category) ?? 0) + rewards);
  }
  const topCategories = categories
    .map((category) => ({ category, finished: byCategory.get(category) ?? 0 }))
    .filter(({ finished }) => finished > 0)
    .sort((a, b) => b.finished - a.finished)
    .slice(0, TOP_CATEGORIES);
  return { days, finished: days.reduce((sum, { finished }) => sum + finished, 0), focusMinutes, topCategories };
}
