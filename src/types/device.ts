import type { FocusPlan, RunningFocus } from './focus';
import type { Day, Instant } from './time';

export interface Entitlement {
  plusActive: boolean;
  expiresAt: Instant | null;
  productId: string | null;
}

/** What belongs to this device alone. It is never synced or backed up. */
export interface DeviceState {
  entitlement: Entitlement;
  focus: RunningFocus | null;
  /** Null until Focus is first used. */
  focusPlan: FocusPlan | null;
  swipeHintSeen: boolean;
  lastSeenOn: Day | null;
  /** How many reminders the user knows cannot ring here. */
  silentRemindersSeen: number;
  /** Spent on another device, in sync files that have yet to arrive. */
  coinsWithheld: number;
}

export const NEW_DEVICE: DeviceState = {
  entitlement: { plusActive: false, expiresAt: null, productId: null },
  focus: null,
  focusPlan: null,
  swipeHintSeen: false,
  lastSeenOn: null,
  silentRemindersSeen: 0,
  coinsWithheld: 0,
};
