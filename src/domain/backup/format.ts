import { groupIdOf } from '@/domain/records/groups';
import { checkRecord, type Checked } from '@/domain/records/schema';
import { checkV1Record, upgradeRecords, type V1Record } from '@/domain/records/upgrade';
import type { AnyRecord } from '@/types/records';
import type { Day, Instant } from '@/types/time';

const APP = 'gentle-do-list';
const BACKUP_FORMAT = 2;

export const MAX_BACKUP_MB = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1024 * 1024;

const RECORDS_PER_SLICE = 2000;

/** Why a file cannot be restored. Entries count from 1. */
export type BackupFault =
  | { cause: 'tooLarge' | 'unreadable' | 'notUtf8' | 'empty' | 'foreign' | 'broken' | 'newer' }
  | { cause: 'badEntry'; entry: number; field: string }
  | { cause: 'clash'; entry: number };

export class RefusedBackup extends Error {
  constructor(readonly fault: BackupFault) {
    super(fault.cause);
  }
}

/** A partial backup has a name of its own, so that saving it never replaces a whole one. */
export const backupName = (day: Day, partial: boolean): string => `${APP}-${day}${partial ? '-partial' : ''}.json`;
export const isBackupName = (name: string): boolean => name.startsWith(`${APP}-`) && name.endsWith('.json');

/** One record to a line, so that the file can be searched and compared. */
export function backupText(records: AnyRecord[], at: Instant): string {
  const head = `"app":"${APP}","format":${BACKUP_FORMAT},"exportedAt":"${new Date(at).toISOString()}"`;
  return `{${head},"records":[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]}\n`;
}

function parseBackup(text: string): { format: number; entries: unknown[] } {
  // This takes off a byte-order mark too.
  const json = text.trim();
  if (!json) throw new RefusedBackup({ cause: 'empty' });
  let file: { app?: unknown; format?: unknown; records?: unknown } | null;
  try {
    file = JSON.parse(json);
  } catch {
    throw new RefusedBackup({ cause: json.startsWith('{') ? 'broken' : 'foreign' });
  }
  if (file?.app !== APP) throw new RefusedBackup({ cause: 'foreign' });
  if (typeof file.format === 'number' && file.format > BACKUP_FORMAT) throw new RefusedBackup({ cause: 'newer' });
  if ((file.format !== 1 && file.format !== BACKUP_FORMAT) || !Array.isArray(file.records))
    throw new RefusedBackup({ cause: 'broken' });
  return { format: file.format, entries: file.records };
}

type OnProgress = (fraction: number) => Promise<void>;

/** Both formats name a record's group by the same fields. */
const kindAndGroup = (record: AnyRecord | V1Record): string => `${record.type} ${groupIdOf(record as AnyRecord)}`;

async function checkEntries<T extends AnyRecord | V1Record>(
  entries: unknown[],
  check: (input: unknown) => Checked<T>,
  known: AnyRecord[],
  onProgress?: OnProgress,
): Promise<T[]> {
  const seen = new Map<string, AnyRecord | T>(known.map((record) => [record.id, record]));
  const records: T[] = [];
  for (const input of entries) {
    const entry = records.length + 1;
    if (entry % RECORDS_PER_SLICE === 0) await onProgress?.(entry / entries.length);
    const checked = check(input);
    if ('field' in checked) throw new RefusedBackup({ cause: 'badEntry', entry, field: checked.field });
    const { record } = checked;
    const other = seen.get(record.id);
    if (other && kindAndGroup(other) !== kindAndGroup(record)) throw new RefusedBackup({ cause: 'clash', entry });
    seen.set(record.id, record);
    records.push(record);
  }
  return records;
}

/**
 * Checks and upgrades every record of a file, or throws `RefusedBackup`. A record may not differ in kind or owner from
 * another of its id, in the file or among `known`. A long file waits for `onProgress` now and then.
 */
export async function readBackup(text: string, known: AnyRecord[] = [], onProgress?: OnProgress): Promise<AnyRecord[]> {
  const { format, entries } = parseBackup(text);
  return format === 1
    ? upgradeRecords(await checkEntries(entries, checkV1Record, known, onProgress), known)
    : checkEntries(entries, checkRecord, known, onProgress);
}
