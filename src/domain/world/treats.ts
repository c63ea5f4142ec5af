import { MAX_TREAT_PRICE } from '@/constants/limits';
import { type Context, currentVersion } from '@/domain/records/data';
import { newId } from '@/domain/records/ids';
import { edited } from '@/domain/records/versions';
import { put } from '@/domain/records/writing';
import { charge } from '@/domain/rewards/spending';
import type { AnyRecord, Treat } from '@/types/records';

import { coinsShort } from './shop';

/** A price as it was typed, with any keyboard's digits and separators, or null unless it is from 1 to the most. */
export function readPrice(text: string): number | null {
  const digits = text
    .normalize('NFKC')
    .trim()
    .replace(/^(\d)[,. ](\d{3})$/, '$1$2');
  return /^\d+$/.test(digits) && +digits >= 1 && +digits <= MAX_TREAT_PRICE ? +digits : null;
}

export const addTreat = (context: Context, name: string, price: number): AnyRecord[] => [
  put(context, { type: 'treat', id: `treat:${newId()}`, name, price, createdAt: context.now.at }),
];

export const changeTreat = (
  { data, now }: Context,
  treat: Treat,
  changes: Partial<Pick<Treat, 'name' | 'price' | 'deleted'>>,
): AnyRecord[] => [edited<Treat>(currentVersion(data, treat) ?? treat, changes, now.at)];

export const claimTreat = (context: Context, treat: Treat): AnyRecord[] =>
  coinsShort(context.data, treat) > 0
    ? []
    : [
        put(context, {
          type: 'claim',
          id: newId(),
          treatId: treat.id,
          day: context.now.day,
          ...charge(context, treat.price),
        }),
      ];
