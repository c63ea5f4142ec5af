import './plurals';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import type { Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Users' text stays text: nothing is escaped here, and `{{…}}` or `$t(…)` in a title is never expanded.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** For code outside components. Components use `useT`, so that they follow a change of language. */
export const t = i18n.t;

/* eslint-disable @typescript-eslint/no-require-imports -- In the bundle, so that switching works offline, but run only when chosen. */
const WORDS: Record<Language, () => object> = {
  en: () => en,
  tr: () => require('./tr').tr,
  ja: () => require('./ja').ja,
  ko: () => require('./ko').ko,
  zh: () => require('./zh').zh,
};
/* eslint-enable @typescript-eslint/no-require-imports */

export async function switchLanguage(language: Language): Promise<void> {
  if (!i18n.hasResourceBundle(language, 'translation'))
    i18n.addResourceBundle(language, 'translation', WORDS[language]());
  if (i18n.language !== language) await i18n.changeLanguage(language);
}
