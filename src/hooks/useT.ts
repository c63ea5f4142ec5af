import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

import { t } from '@/locales';

export const TranslationContext = createContext<TFunction>(t);

/** The same `t`, which looks a key with no options up only once. Every row asks for the same few. */
export function memoizeLookups(translate: TFunction): TFunction {
  const known = new Map<string, unknown>();
  return ((key: never, options: never) => {
    if (options) return translate(key, options);
    if (!known.has(key)) known.set(key, translate(key));
    return known.get(key);
  }) as TFunction;
}

/** `t` for components. `useTranslation` is too slow to call in every row, so the root calls it once and hands it down. */
export const useT = (): TFunction => use(TranslationContext);
