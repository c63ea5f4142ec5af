import type { RecipeBook } from '@/locales/starters';

import { errands } from './errands';
import { home } from './home';
import { workAndSelf } from './workAndSelf';

export const starters: RecipeBook = {
  recipes: { ...errands, ...home, ...workAndSelf },
  general: [
    '필요한 것 하나를 앞에 놓기',
    '어떻게 되면 끝인지 적기',
    '가장 작은 부분을 2분만 하기',
    '다음에 할 것 적기',
  ],
};
