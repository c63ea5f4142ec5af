import type { companionLines } from './en/companionLines';
import type { Language } from './languages';

export type Topic = keyof typeof companionLines.topics;

export interface Lines {
  topics: Record<Topic, readonly string[]>;
  /** Each companion's own, mixed in with the others. */
  character: Record<keyof typeof companionLines.character, Partial<Record<Topic | 'idle', readonly string[]>>>;
}

/* eslint-disable @typescript-eslint/no-require-imports -- In the bundle, so that switching works offline, but run only when chosen. */
export const LINES: Record<Language, () => Lines> = {
  en: () => require('./en/companionLines').companionLines,
  tr: () => require('./tr/companionLines').companionLines,
  ja: () => require('./ja/companionLines').companionLines,
  ko: () => require('./ko/companionLines').companionLines,
  zh: () => require('./zh/companionLines').companionLines,
};
/* eslint-enable @typescript-eslint/no-require-imports */
