import { mergeRecord } from '@/domain/records/merge';
import type { DeviceState } from '@/types/device';
import type { AnyRecord } from '@/types/records';

import type { Unsaved } from './crossTab';

/** What is in memory and not yet in the storage. */
export class Outbox {
  private readonly records = new Map<string, AnyRecord>();
  private device: Partial<DeviceState> | undefined;

  isEmpty(): boolean {
    return this.records.size === 0 && !this.device;
  }

  contents(): Unsaved {
    return { records: [...this.records.values()], device: this.device };
  }

  add({ records, device }: Unsaved): void {
    for (const record of records) {
      const waiting = this.records.get(record.id);
      this.records.set(record.id, waiting ? mergeRecord(waiting, record) : record);
    }
    if (device) this.device = { ...this.device, ...device };
  }

  /** Whatever changed again while `saved` was being written stays. */
  remove(saved: Unsaved): void {
    for (const record of saved.records) if (this.records.get(record.id) === record) this.records.delete(record.id);
    if (this.device === saved.device) this.device = undefined;
  }
}
