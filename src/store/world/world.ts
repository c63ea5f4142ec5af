import { create } from 'zustand';

import type { WorldId } from '@/constants/catalogue';
import type { Decoration } from '@/constants/decorations';
import type { RoomStyle } from '@/constants/roomStyles';
import { profileOf } from '@/domain/profile/profile';
import type { Context } from '@/domain/records/data';
import { buy, coinsShort, type Ware } from '@/domain/world/shop';
import { claimTreat } from '@/domain/world/treats';
import { arrange, canDecorate, freeSlotFor, layoutOf } from '@/domain/world/world';
import { t } from '@/locales';
import { haptic } from '@/services/platform/haptics';
import { say } from '@/store/companion/speech';
import { persistedValue } from '@/store/records/persistedValue';
import { currentContext, dispatch, readPlus, setSetting } from '@/store/records/recordStore';
import { showToast, type ToastMessage } from '@/store/ui/toast';
import { undoably } from '@/store/ui/undoably';
import type { AnyRecord, Treat } from '@/types/records';

/** The world in view, which is also the one that the Shop sells for. */
export const useWorldId = create<WorldId>(() => 'bedroom');

const lastWorld = persistedValue<WorldId>('world');

export function visitWorld(id: WorldId): void {
  useWorldId.setState(id, true);
  lastWorld.save(id);
}

/** Returns to the world that the last run ended in, unless that would greet the user with a lock. */
export async function restoreLastWorld(): Promise<void> {
  const id = await lastWorld.load();
  if (id && canDecorate(id, readPlus())) useWorldId.setState(id, true);
}

const nameOf = ({ id }: Decoration): string => t(`catalogue.decorations.${id}`);

export function moveDecoration(decoration: Decoration, slot: number | null): boolean {
  if (!canDecorate(decoration.worldId, readPlus())) return false;
  const moved = dispatch((context) => arrange(context, decoration, slot)).length > 0;
  if (moved) haptic('light');
  if (moved && slot !== null) say('decorated');
  return moved;
}

/** Into the first free slot that suits it. */
export function placeDecoration(decoration: Decoration): void {
  const layout = layoutOf(profileOf(currentContext().data), decoration.worldId);
  if (layout.includes(decoration)) return;
  const slot = freeSlotFor(layout, decoration);
  if (slot === null) return showToast({ text: t('world.shop.full') });
  if (moveDecoration(decoration, slot)) showToast({ text: t('world.shop.placedNotice'), subject: nameOf(decoration) });
}

export function restyleRoom({ id, part }: RoomStyle): void {
  setSetting(part, id);
  say('decorated');
  showToast({ text: t('world.shop.restyled'), subject: t(`catalogue.styles.${id}`) });
}

/** Runs a rule that spends coins, with Undo, or says how many more it takes. */
function spendCoins(price: number, message: ToastMessage, rule: (context: Context) => AnyRecord[]): boolean {
  const count = coinsShort(currentContext().data, { price });
  if (count > 0) showToast({ text: t('world.shop.notEnough', { count }) });
  const spent = count === 0 && undoably(message, rule).length > 0;
  if (spent) haptic('success');
  return spent;
}

export const buyWare = (ware: Ware, name: string): void =>
  void spendCoins(ware.price, { text: t('world.shop.bought'), subject: name }, (context) => buy(context, ware));

export function enjoyTreat(treat: Treat): void {
  const message = { text: t('world.treats.claimed'), subject: treat.name };
  if (spendCoins(treat.price, message, (context) => claimTreat(context, treat))) say('treated');
}
