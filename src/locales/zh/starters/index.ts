import type { RecipeBook } from '@/locales/starters';

import { errands } from './errands';
import { home } from './home';
import { workAndSelf } from './workAndSelf';

export const starters: RecipeBook = {
  recipes: { ...errands, ...home, ...workAndSelf },
  general: ['把要用的一样东西放到面前', '写下怎样算“完成”', '花两分钟做最小的一部分', '记下接下来做什么'],
};
