import type { TaskView } from '@/domain/tasks/parts';
import type { Language } from '@/locales/languages';
import { RECIPE_BOOKS } from '@/locales/starters';

import { recipeFor, spaced } from './recipes';

const FEWEST = 3;
const MOST = 6;

export interface Suggestions {
  steps: string[];
  /** The title of the user's own task that they begin with, if any. */
  from: string | null;
}

/** Those of `titles` that the task does not have as steps, each once. */
export function notYetSteps(view: TaskView, titles: string[]): string[] {
  const seen = new Set(view.steps.map(({ step }) => spaced(step.title)));
  return titles.filter((title) => !seen.has(spaced(title)) && seen.add(spaced(title)));
}

/** Three to six steps: the user's own from a like task, else a recipe's, else general ones. Too few are topped up. */
export function suggestSteps(view: TaskView, likeTask: TaskView | null, language: Language): Suggestions {
  const { recipes, general } = RECIPE_BOOKS[language]();
  const recipeId = recipeFor(view.task.title, language);
  const own = notYetSteps(view, likeTask?.steps.map(({ step }) => step.title) ?? []);
  const steps = [recipeId ? recipes[recipeId].steps : [], general].reduce(
    (found, more) => (found.length < FEWEST ? notYetSteps(view, [...found, ...more]) : found),
    own,
  );
  return { steps: steps.slice(0, MOST), from: likeTask && own.length > 0 ? likeTask.task.title : null };
}
