import type { RecipeBook } from '@/locales/starters';

import { errands } from './errands';
import { home } from './home';
import { workAndSelf } from './workAndSelf';

export const starters: RecipeBook = {
  recipes: { ...errands, ...home, ...workAndSelf },
  general: [
    '必要なものをひとつ目の前に置く',
    'どうなれば「完了」かを書く',
    'いちばん小さい部分を2分だけやる',
    '次にやることをメモする',
  ],
};
