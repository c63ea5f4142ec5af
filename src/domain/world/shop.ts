import { type Decoration, DECORATIONS } from '@/constants/decorations';
import { FIND_SETS, FINDS_PER_SET, type FindSet } from '@/constants/finds/sets';
import { ROOM_STYLES, type RoomPart, type RoomStyle } from '@/constants/roomStyles';
import { type Profile, profileOf } from '@/domain/profile/profile';
import type { Context, Data } from '@/domain/records/data';
import { put } from '@/domain/records/writing';
import { charge } from '@/domain/rewards/spending';
import { balanceOf } from '@/domain/rewards/totals';
import type { AnyRecord } from '@/types/records';

/** Anything that is bought once and then owned: a decoration, an outfit or a style for the bedroom. */
export interface Ware {
  readonly id: string;
  readonly price: number;
  /** Whether it is owned with no purchase. Left out, that goes for whatever costs nothing. */
  readonly included?: boolean;
}

export const owns = ({ purchases }: Profile, { id, price, included = price === 0 }: Ware): boolean =>
  included || purchases.some(({ decorationId }) => decorationId === id);

export const coinsShort = (data: Data, { price }: Pick<Ware, 'price'>): number =>
  Math.max(0, price - balanceOf(data.totals));

export function buy(context: Context, ware: Ware): AnyRecord[] {
  if (owns(profileOf(context.data), ware) || coinsShort(context.data, ware) > 0) return [];
  return [
    put(context, {
      type: 'purchase',
      id: `purchase:${ware.id}`,
      decorationId: ware.id,
      ...charge(context, ware.price),
    }),
  ];
}

export const giftOf = ({ gift }: FindSet): Decoration => DECORATIONS.filter(({ id }) => id === gift)[0];

/** The gifts of whole sets of finds that are not owned yet. Each is kept as a purchase that cost nothing. */
export const grantGifts = (context: Context): AnyRecord[] =>
  FIND_SETS.slice(0, Math.floor(context.data.totals.findsOpened / FINDS_PER_SET)).flatMap((set) =>
    buy(context, giftOf(set)),
  );

export const stylesOf = (part: RoomPart): RoomStyle[] => ROOM_STYLES.filter((style) => style.part === part);

/** The chosen style while it is owned, and otherwise the one that the room came with. */
export const styleInUse = (profile: Profile, part: RoomPart): RoomStyle =>
  stylesOf(part).find((style) => style.id === profile.settings[part] && owns(profile, style)) ?? stylesOf(part)[0];
