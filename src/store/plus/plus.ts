import { shallow } from 'zustand/shallow';

import { t } from '@/locales';
import { createLocalBilling } from '@/services/billing/local';
import { readPlus, recordStore } from '@/store/records/recordStore';
import { advanceClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';
import { showToast } from '@/store/ui/toast';
import type { Entitlement } from '@/types/device';

const RECEIPT = 'receipt';

export const billing = createLocalBilling({
  readReceipt: () => recordStore.readValue<Entitlement>(RECEIPT),
  writeReceipt: (receipt) => recordStore.writeValue(RECEIPT, receipt),
  now: () => Date.now(),
  locale: () => useFormat.getState(),
});

/** The device keeps billing's last answer, so that Plus is known in the first frame and lapses with no network. */
function storeEntitlement(entitlement: Entitlement): void {
  if (shallow(entitlement, recordStore.store.getState().device.entitlement)) return;
  recordStore.commit([], { entitlement });
  advanceClock();
}

billing.on('entitlementChanged', storeEntitlement);

/** When billing cannot be reached, the stored entitlement stays. */
export const refreshEntitlement = (): Promise<void> => billing.getEntitlement().then(storeEntitlement, () => {});

let asking = false;

/** One request at a time, so that a double tap buys once. */
async function ask(request: () => Promise<boolean>): Promise<boolean> {
  if (asking) return false;
  asking = true;
  try {
    return await request();
  } catch {
    showToast({ text: t('plus.notices.failed') });
    return false;
  } finally {
    asking = false;
  }
}

export const subscribe = (productId: string): Promise<boolean> =>
  ask(async () => {
    if ((await billing.purchase(productId)) === 'cancelled') return false;
    showToast({ text: t('plus.notices.welcome') });
    return true;
  });

export const restorePlus = (): Promise<boolean> =>
  ask(async () => {
    const success = readPlus() ? 'plus.notices.alreadyOn' : 'plus.notices.restored';
    const entitlement = await billing.restore();
    storeEntitlement(entitlement);
    showToast({ text: t(entitlement.plusActive ? success : 'plus.notices.nothingToRestore') });
    return entitlement.plusActive;
  });

export const endPlus = (): Promise<boolean> =>
  ask(async () => {
    await billing.end();
    showToast({ text: t('plus.notices.ended') });
    return true;
  });
