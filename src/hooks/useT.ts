import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

import { t } from '@/locales';

export const WordsContext = createContext<TFunction>(t);

/** `t` for components. `useTranslation` is too slow to call in every row, so the root calls it once and hands it down. */
export const useT = (): TFunction => use(WordsContext);
