import type { errands } from './en/starters/errands';
import type { home } from './en/starters/home';
import type { workAndSelf } from './en/starters/workAndSelf';
import type { Language } from './languages';

export type RecipeId = keyof typeof errands | keyof typeof home | keyof typeof workAndSelf;

export interface Recipe {
  /**
   * What a title says when the recipe fits, separated by commas. `a+b` needs both parts, in any order. In Latin script a
   * part matches whole words, or their beginnings when it ends in `*`. In other scripts it matches anywhere.
   */
  cues: string;
  /** Three to six, of which the first takes under two minutes. They get a job moving and never advise on it. */
  steps: string[];
}

export interface RecipeBook {
  recipes: Record<RecipeId, Recipe>;
  /** Steps that suit any task. */
  general: string[];
}

/* eslint-disable @typescript-eslint/no-require-imports -- In the bundle, so that they work offline, but run only when asked for. */
export const RECIPE_BOOKS: Record<Language, () => RecipeBook> = {
  en: () => require('./en/starters').starters,
  tr: () => require('./tr/starters').starters,
  ja: () => require('./ja/starters').starters,
  ko: () => require('./ko/starters').starters,
  zh: () => require('./zh/starters').starters,
};
/* eslint-enable @typescript-eslint/no-require-imports */
