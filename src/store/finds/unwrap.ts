import { openFind } from '@/domain/finds/finds';
import { grantGifts } from '@/domain/world/shop';
import { haptic } from '@/services/platform/haptics';
import { dispatch, recordStore } from '@/store/records/recordStore';

/** Opens the next wrapped find and returns its index in the fixed order, or null when none is waiting. */
export function unwrapFind(): number | null {
  if (dispatch(openFind).length === 0) return null;
  dispatch(grantGifts);
  haptic('success');
  return recordStore.store.getState().data.totals.findsOpened - 1;
}
