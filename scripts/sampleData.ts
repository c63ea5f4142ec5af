import { sampleRecords, type SampleOptions } from '@/debug/sampleData';
import { backupText } from '@/domain/backup/format';
import { momentAt } from '@/domain/time/calendar';
import type { Instant, Moment } from '@/types/time';

/** A moment in this computer's time zone. */
export const localMoment = (at: Instant = Date.now()): Moment =>
  momentAt(at, new Intl.DateTimeFormat().resolvedOptions().timeZone);

export const sampleBackup = (options: SampleOptions): string => backupText(sampleRecords(options), options.now.at);
