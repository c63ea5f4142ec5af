import type { finds } from './en/finds';
import type { Language } from './languages';

export type FindWords = Record<keyof typeof finds, readonly [name: string, story: string]>;

/* eslint-disable @typescript-eslint/no-require-imports -- Run when a find is first shown, not at the start. */
export const FIND_WORDS: Record<Language, () => FindWords> = {
  en: () => require('./en/finds').finds,
  tr: () => require('./tr/finds').finds,
  ja: () => require('./ja/finds').finds,
  ko: () => require('./ko/finds').finds,
  zh: () => require('./zh/finds').finds,
};
