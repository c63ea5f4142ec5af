import 'intl-pluralrules';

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

/** For code outside components. Components use `useTranslation`, so that they follow a change of language. */
export const t = i18n.t;

export async function switchLanguage(language: Language): Promise<void> {
  if (i18n.language !== language) await i18n.changeLanguage(language);
}
