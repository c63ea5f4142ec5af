import { backupText, MAX_BACKUP_BYTES, readBackup, RefusedBackup, type BackupFault } from '@/domain/backup/format';
import { deletedSince, isLiveTask, undeleted } from '@/domain/backup/restore';
import { chooseFile, offerFile, type ChosenFile } from '@/services/backup/file';
import { recordStore } from '@/store/records/recordStore';
import { routineMends } from '@/store/routines/mergeRepair';
import { readNow } from '@/store/time/clock';
import type { Task } from '@/types/records';
import { yieldToUi } from '@/utils/yielding';

export interface Progress {
  stage: 'gathering' | 'reading' | 'checking' | 'saving';
  /** From 0 to 1, for a stage that can tell. */
  fraction?: number;
}

export type Outcome =
  | { kind: 'exported' | 'exportedTooLarge'; name: string }
  | { kind: 'restored' | 'nothingNew'; tasks: number; deleted: Task[] }
  | { kind: 'broughtBack'; tasks: number }
  | { kind: 'refused'; fault: BackupFault }
  | { kind: 'exportFailed' | 'saveFailed' };

/** Never rejects. Null when the user called it off. */
export type BackupJob = (report: (progress: Progress) => void) => Promise<Outcome | null>;

export const exportBackup: BackupJob = async (report) => {
  report({ stage: 'gathering' });
  const { at, day } = readNow();
  const name = `gentle-do-list-${day}.json`;
  try {
    const records = await recordStore.everything();
    await yieldToUi();
    const text = backupText(records, at);
    await yieldToUi();
    // A file that is too large to restore is still the user's only way to take their data out.
    const size = await offerFile(name, text);
    return { kind: size > MAX_BACKUP_BYTES ? 'exportedTooLarge' : 'exported', name };
  } catch {
    return { kind: 'exportFailed' };
  }
};

async function restoreText(text: string, report: Parameters<BackupJob>[0]): Promise<Outcome> {
  const known = await recordStore.everything();
  const records = await readBackup(text, known, (fraction) => {
    report({ stage: 'checking', fraction });
    return yieldToUi();
  });
  report({ stage: 'saving' });
  const mends = await routineMends(recordStore, records);
  const kind = (await recordStore.merge([...records, ...mends])) > 0 ? 'restored' : 'nothingNew';
  return { kind, tasks: records.filter(isLiveTask).length, deleted: deletedSince(records, known) };
}

function decode(bytes: ArrayBuffer | Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new RefusedBackup({ cause: 'notUtf8' });
  }
}

async function textOf(file: ChosenFile): Promise<string> {
  try {
    if (file.size > MAX_BACKUP_BYTES) throw new RefusedBackup({ cause: 'tooLarge' });
    return decode(await file.bytes());
  } finally {
    file.release();
  }
}

export const restoreFromFile: BackupJob = async (report) => {
  let otherwise: Outcome = { kind: 'refused', fault: { cause: 'unreadable' } };
  try {
    const file = await chooseFile();
    if (!file) return null;
    report({ stage: 'reading' });
    const text = await textOf(file);
    otherwise = { kind: 'saveFailed' };
    return await restoreText(text, report);
  } catch (error) {
    return error instanceof RefusedBackup ? { kind: 'refused', fault: error.fault } : otherwise;
  }
};

/** These tasks may be in the past and not in memory, so they are merged rather than committed. */
export const bringBack =
  (tasks: Task[]): BackupJob =>
  (report) => {
    report({ stage: 'saving' });
    return recordStore.merge(undeleted(tasks, readNow().at)).then(
      () => ({ kind: 'broughtBack', tasks: tasks.length }),
      () => ({ kind: 'saveFailed' }),
    );
  };
