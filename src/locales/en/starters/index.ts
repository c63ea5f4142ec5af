import type { RecipeBook } from '@/locales/starters';

import { errands } from './errands';
import { home } from './home';
import { workAndSelf } from './workAndSelf';

export const starters: RecipeBook = {
  recipes: { ...errands, ...home, ...workAndSelf },
  general: [
    'Put one thing you need for it in front of you',
    'Write down what “done” would look like',
    'Do the smallest piece for two minutes',
    'Note what comes next',
  ],
};
