import { getCalendars } from 'expo-localization';

/** 0 is Sunday. A phone has its own setting for this, whatever the language. */
export const firstWeekday = (_tag: string): number => (getCalendars()[0].firstWeekday ?? 2) - 1;
