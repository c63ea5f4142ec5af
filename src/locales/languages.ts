export const LANGUAGES = ['en', 'tr', 'ja', 'ko', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language names itself, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  tr: 'Türkçe',
  ja: '日本語',
  ko: '한국어',
  zh: '简体中文',
};
