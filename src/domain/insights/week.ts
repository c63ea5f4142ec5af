import { profileOf } from '@/domain/profile/profile';
import type { Data } from '@/domain/records/data';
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
  const byCategory = new Map<string | null, number>();
  let focusMinutes = 0;
  for (const group of data.groups.values()) {
    const rewards = group.filter(
      (record) => record.type === 'reward' && !record.deleted && record.day >= start && record.day <= end,
    ).length;
    if (rewards === 0) continue;
    for (const record of group) {
      if (record.type === 'focus') focusMinutes += record.actualMin;
      if (record.type === 'task') byCategory.set(record.categoryId, (byCategory.get(record.categoryId) ?? 0) + rewards);
    }
  }
  const topCategories = profileOf(data)
    .categories.map((category) => ({ category, finished: byCategory.get(category.id) ?? 0 }))
    .filter(({ finished }) => finished > 0)
    .sort((a, b) => b.finished - a.finished)
    .slice(0, TOP_CATEGORIES);
  return { days, finished: days.reduce((sum, { finished }) => sum + finished, 0), focusMinutes, topCategories };
}
