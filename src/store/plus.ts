import { shallow } from 'zustand/shallow';

import { t } from '@/locales';
import { createLocalBilling } from '@/services/localBilling';
import type { Entitlement } from '@/types/device';

import { engine } from './app';
import { tickClock } from './clock';
import { useFormat } from './locale';
import { showNotice } from './notice';

const RECEIPT = 'receipt';

export const billing = createLocalBilling({
  readReceipt: () => engine.readValue<Entitlement>(RECEIPT),
  writeReceipt: (receipt) => engine.writeValue(RECEIPT, receipt),
  now: () => Date.now(),
  locale: () => useFormat.getState(),
});

/** The device keeps the shop's last word, so that Plus is known in the first frame and lapses with no network. */
function remember(entitlement: Entitlement): void {
  if (shallow(entitlement, engine.store.getState().device.entitlement)) return;
  engine.commit([], { entitlement });
  tickClock();
}

billing.on('entitlementChanged', remember);

/** A shop that does not answer leaves the last word standing. */
export const refreshEntitlement = (): Promise<void> => billing.getEntitlement().then(remember, () => {});

let asking = false;

/** One request at a time, so that a double tap buys once. */
async function ask(request: () => Promise<boolean>): Promise<boolean> {
  if (asking) return false;
  asking = true;
  try {
    return await request();
  } catch {
    showNotice({ text: t('plus.notices.failed') });
    return false;
  } finally {
    asking = false;
  }
}

export const subscribe = (productId: string): Promise<boolean> =>
  ask(async () => {
    if ((await billing.purchase(productId)) === 'cancelled') return false;
    showNotice({ text: t('plus.notices.welcome') });
    return true;
  });

export const restorePlus = (): Promise<boolean> =>
  ask(async () => {
    const entitlement = await billing.restore();
    remember(entitlement);
    showNotice({ text: t(entitlement.plusActive ? 'plus.notices.restored' : 'plus.notices.nothingToRestore') });
    return entitlement.plusActive;
  });

export const endPlus = (): Promise<boolean> =>
  ask(async () => {
    await billing.end();
    showNotice({ text: t('plus.notices.ended') });
    return true;
  });
