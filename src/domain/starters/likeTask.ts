import type { TaskView } from '@/domain/tasks/parts';
import type { Language } from '@/locales/languages';
import type { RecipeId } from '@/locales/starters';
import type { Task } from '@/types/records';

import { recipeFor, spaced } from './recipes';

/** The share of their terms that two titles need in common. */
const ALIKE_FROM = 0.6;

/** Jobs that go the same way whatever else the title says. A call to the bank and a call to the vet do not. */
const SAME_EVERY_TIME: (RecipeId | null)[] = [
  ...(['tax', 'invoice', 'budget', 'expenses', 'inbox', 'groceries', 'mealPlan', 'packing'] as const),
  ...(['laundry', 'dishes', 'fridge', 'kitchen', 'bathroom', 'floors', 'sheets'] as const),
];

const FILLERS = new Set(['the', 'and', 'for', 'with', 'about', 'from', 'some', 'our', 'bir', 'icin', 'ile']);

/** Latin words of three letters or more. Other scripts do not part their words, so they give each pair of characters. */
function termsOf(title: string): string[] {
  const runs = spaced(title).match(/[a-z]{3,}|[^a-z\d ]+/g) ?? [];
  const pairs = (run: string): string[] => Array.from(run.slice(1) || run, (_, index) => run.slice(index, index + 2));
  return [...new Set(runs.flatMap((run) => (/^[a-z]/.test(run) ? run : pairs(run))))].filter(
    (term) => !FILLERS.has(term),
  );
}

/** The same word, or that word with an ending: "pack" and "packing", "tax" and "taxes", but not "car" and "card". */
const isFormOf = (word: string, stem: string): boolean =>
  stem.length > 3 ? word.startsWith(stem) : [stem, `${stem}s`, `${stem}es`].includes(word);

function likeness(terms: string[], others: string[]): number {
  const shared = terms.filter((term) => others.some((other) => isFormOf(term, other) || isFormOf(other, term)));
  return shared.length && (2 * shared.length) / (terms.length + others.length);
}

/** Of the other tasks that have steps, the one whose title is most like this one's, and the newest of equals. */
export function findLikeTask(task: Task, others: TaskView[], language: Language): TaskView | null {
  const terms = termsOf(task.title);
  const recipe = recipeFor(task.title, language);
  const isSameJob = (title: string): boolean =>
    SAME_EVERY_TIME.includes(recipe) && recipeFor(title, language) === recipe;
  const alike = others
    .filter((view) => view.steps.length > 0 && view.task.id !== task.id)
    .map((view) => ({ view, score: likeness(terms, termsOf(view.task.title)) }))
    .filter(({ view, score }) => score >= ALIKE_FROM || (score > 0 && isSameJob(view.task.title)))
    .sort((a, b) => b.score - a.score || b.view.task.createdAt - a.view.task.createdAt);
  return alike[0]?.view ?? null;
}
