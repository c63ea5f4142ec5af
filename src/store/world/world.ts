import { create } from 'zustand';

import type { Decoration, WorldId } from '@/constants/catalogue';
import { profileOf } from '@/domain/profile/profile';
import { arrange, buy, canDecorate, coinsShort, layoutOf, owns } from '@/domain/world/world';
import { t } from '@/locales';
import { haptic } from '@/services/platform/haptics';
import { persistedValue } from '@/store/records/persistedValue';
import { currentContext, dispatch, readPlus } from '@/store/records/recordStore';
import { showToast } from '@/store/ui/toast';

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
  return moved;
}

/** Into the first free slot. */
export function placeDecoration(decoration: Decoration): void {
  const layout = layoutOf(profileOf(currentContext().data), decoration.worldId);
  if (layout.includes(decoration)) return;
  if (!layout.includes(null)) return showToast({ text: t('world.shop.full') });
  if (moveDecoration(decoration, layout.indexOf(null)))
    showToast({ text: t('world.shop.placedNotice', { name: nameOf(decoration) }) });
}

export function buyDecoration(decoration: Decoration): void {
  const context = currentContext();
  if (owns(profileOf(context.data), decoration)) return;
  const count = coinsShort(context, decoration);
  if (count > 0) return showToast({ text: t('world.shop.notEnough', { count }) });
  dispatch((present) => buy(present, decoration));
  haptic('success');
  showToast({ text: t('world.shop.bought', { name: nameOf(decoration) }) });
}
