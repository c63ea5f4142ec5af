import type { Instant } from './time';

export interface Entitlement {
  plusActive: boolean;
  expiresAt: Instant | null;
  productId: string | null;
}

export interface RunningFocus {
  id: string;
  taskId: string | null;
  plannedMin: number;
  startedAt: Instant;
  /** Focused time before the current stretch. */
  earlierMs: number;
  /** When the current stretch began, or null while paused. */
  resumedAt: Instant | null;
}

/** What belongs to this device alone. It is never synced or backed up. */
export interface DeviceState {
  entitlement: Entitlement;
  focus: RunningFocus | null;
  swipeHintSeen: boolean;
}

export const NEW_DEVICE: DeviceState = {
  entitlement: { plusActive: false, expiresAt: null, productId: null },
  focus: null,
  swipeHintSeen: false,
};
