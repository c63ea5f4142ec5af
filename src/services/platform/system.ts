import { getCalendars, getLocales } from 'expo-localization';

import { LANGUAGES, type Language } from '@/locales/languages';
import type { Settings } from '@/types/records';

export interface Locale {
  language: Language;
  /** The system's own tag when it speaks the language, so that en-GB keeps its dates. */
  tag: string;
  /** Undefined leaves it to the tag. */
  hour12: boolean | undefined;
}

export const systemZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

export function systemLocale(choice: Settings['language']): Locale {
  const locales = getLocales();
  const spoken = locales.map(({ languageCode }) => LANGUAGES.find((language) => language === languageCode));
  const language = choice === 'system' ? (spoken.find(Boolean) ?? 'en') : choice;
  const { uses24hourClock } = getCalendars()[0];
  const tag = locales[spoken.indexOf(language)]?.languageTag ?? language;
  return {
    language,
    tag: language === 'zh' ? 'zh-Hans' : tag,
    hour12: typeof uses24hourClock === 'boolean' ? !uses24hourClock : undefined,
  };
}
