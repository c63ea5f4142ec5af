import type { DeviceState } from '@/types/device';
import type { AnyRecord } from '@/types/records';

export interface Unsaved {
  records: AnyRecord[];
  device?: Partial<DeviceState>;
}

/** What it takes to share the storage with other copies of the app, which only a browser has. */
export interface CrossTab {
  /** Tells this tab's typing from another's on the same device. */
  tabName: string;
  exclusively<T>(work: () => Promise<T>): Promise<T>;
  announceWrite(): void;
  onOtherWrite(listener: () => void): void;
  /** A closing tab cannot wait for a write, so it leaves what is unsaved for the next start. */
  leaveOnClose(unsaved: () => Unsaved): void;
  /** What closed tabs left, oldest first. It stays where it is until `dropLeftovers` says that it has been saved. */
  collectLeftovers(format?: number): Unsaved[];
  dropLeftovers(format?: number): void;
}

export const crossTab: CrossTab = {
  tabName: '',
  exclusively: (work) => work(),
  announceWrite: () => {},
  onOtherWrite: () => {},
  leaveOnClose: () => {},
  collectLeftovers: () => [],
  dropLeftovers: () => {},
};
