type WeekAware = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** 0 is Sunday. */
export const firstWeekday = (tag: string): number =>
  ((new Intl.Locale(tag) as WeekAware).getWeekInfo?.().firstDay ?? 1) % 7;
