import type { RecipeBook } from '@/locales/starters';

import { errands } from './errands';
import { home } from './home';
import { workAndSelf } from './workAndSelf';

export const starters: RecipeBook = {
  recipes: { ...errands, ...home, ...workAndSelf },
  general: [
    'Gereken tek bir şeyi önüne koy',
    'Bitince nasıl görüneceğini yaz',
    'En küçük parçasını iki dakika yap',
    'Sırada ne olduğunu not et',
  ],
};
