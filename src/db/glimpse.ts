import type { Glimpse } from '@/domain/glimpse';
import type { DeviceState } from '@/types/device';

import { KEY, PREFIX } from './layout';
import { Transaction } from './transaction';
import type { KeyValues } from './encoding';

const GLIMPSE = `${PREFIX.value}glimpse`;

/** It stands for the data only until the next write, which raises the head's `seq`. */
type Stored = Glimpse & { seq: number };

export interface Glimpsed {
  glimpse: Glimpse;
  device: DeviceState;
}

export async function readGlimpse(storage: KeyValues): Promise<Glimpsed | null> {
  const transaction = await Transaction.begin(storage, [KEY.device, GLIMPSE]);
  const glimpse = transaction.value<Stored | null>(GLIMPSE);
  return glimpse?.seq === transaction.head.seq && !transaction.head.setAside
    ? { glimpse, device: transaction.device() }
    : null;
}

export async function writeGlimpse(storage: KeyValues, glimpse: Glimpse): Promise<void> {
  const transaction = await Transaction.begin(storage);
  transaction.set(GLIMPSE, { ...glimpse, seq: transaction.head.seq } satisfies Stored);
  await transaction.write();
}
