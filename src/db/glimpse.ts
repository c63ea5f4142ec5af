import type { Glimpse } from '@/domain/glimpse';
import type { DeviceState } from '@/types/device';

import { KEY, PREFIX } from './layout';
import { Session } from './session';
import type { KeyValues } from './values';

const GLIMPSE = `${PREFIX.value}glimpse`;

/** It stands for the data only until the next write, which raises the head's `seq`. */
type Stored = Glimpse & { seq: number };

export interface Glimpsed {
  glimpse: Glimpse;
  device: DeviceState;
}

export async function readGlimpse(storage: KeyValues): Promise<Glimpsed | null> {
  const session = await Session.begin(storage, [KEY.device, GLIMPSE]);
  const glimpse = session.value<Stored | null>(GLIMPSE);
  return glimpse?.seq === session.head.seq && !session.head.setAside ? { glimpse, device: session.device() } : null;
}

export async function writeGlimpse(storage: KeyValues, glimpse: Glimpse): Promise<void> {
  const session = await Session.begin(storage);
  session.set(GLIMPSE, { ...glimpse, seq: session.head.seq } satisfies Stored);
  await session.write();
}
