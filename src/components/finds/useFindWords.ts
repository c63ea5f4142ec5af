import { FIND_WORDS, type FindWords } from '@/locales/findWords';
import { useFormat } from '@/store/ui/locale';

export const useFindWords = (): FindWords => FIND_WORDS[useFormat(({ language }) => language)]();
