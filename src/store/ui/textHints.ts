import type { List } from '@/domain/text/list';
import type { TextProblem } from '@/domain/text/text';
import { t } from '@/locales';

export const hintFor = ({ problem, ...values }: TextProblem): string =>
  t(`common.text.${problem}`, { limit: 0, line: 0, ...values });

/** A message about a pasted list, with how many of its lines were ticked already. */
export const withTicked = (text: string, { ticked }: List): string =>
  ticked > 0 ? `${text} ${t('capture.ticked', { count: ticked })}` : text;
