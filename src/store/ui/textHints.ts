import type { TextProblem } from '@/domain/text/text';
import { t } from '@/locales';

export const hintFor = ({ problem, ...values }: TextProblem): string =>
  t(`common.text.${problem}`, { limit: 0, line: 0, ...values });
