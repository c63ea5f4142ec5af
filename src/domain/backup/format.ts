import { groupIdOf } from '@/domain/records/groups';
import { checkRecord } from '@/domain/records/schema';
import type { AnyRecord } from '@/types/records';
import type { Instant } from '@/types/time';

const APP = 'gentle-do-list';
const BACKUP_FORMAT = 1;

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

/** One record to a line, so that the file can be searched and compared. */
export function backupText(records: AnyRecord[], at: Instant): string {
  const head = `"app":"${APP}","format":${BACKUP_FORMAT},"exportedAt":"${new Date(at).toISOString()}"`;
  return `{${head},"records":[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]}\n`;
}

function entriesOf(text: string): unknown[] {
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
  if (file.format !== BACKUP_FORMAT || !Array.isArray(file.records)) throw new RefusedBackup({ cause: 'broken' });
  return file.records;
}

/**
 * Checks every record of a file, or throws `RefusedBackup`. A record may not differ in kind or owner from another of
 * its id, in the file or among `known`. A long file waits for `onProgress` now and then.
 */
export async function readBackup(
  text: string,
  known: AnyRecord[] = [],
  onProgress?: (fraction: number) => Promise<void>,
): Promise<AnyRecord[]> {
  const entries = entriesOf(text);
  const seen = new Map(known.map((record) => [record.id, record]));
  const records: AnyRecord[] = [];
  for (const input of entries) {
    const entry = records.length + 1;
    if (entry % RECORDS_PER_SLICE === 0) await onProgress?.(entry / entries.length);
    const checked = checkRecord(input);
    if ('field' in checked) throw new RefusedBackup({ cause: 'badEntry', entry, field: checked.field });
    const { record } = checked;
    const other = seen.get(record.id) ?? record;
    if (other.type !== record.type || groupIdOf(other) !== groupIdOf(record)) {
      throw new RefusedBackup({ cause: 'clash', entry });
    }
    seen.set(record.id, record);
    records.push(record);
  }
  return records;
}
