import { backupName, backupText, MAX_BACKUP_BYTES, readBackup, RefusedBackup } from '@/domain/backup/format';
import type { BackupFault } from '@/domain/backup/format';
import { deletedSince, isLiveTask, undeleted, type DeletedSince } from '@/domain/backup/restore';
import { groupIdOf } from '@/domain/records/groups';
import { chooseFile, offerFile } from '@/services/backup/file';
import { readText } from '@/services/backup/readText';
import { recordStore } from '@/store/records/recordStore';
import { readNow } from '@/store/time/clock';
import type { AnyRecord } from '@/types/records';
import { yieldToUi } from '@/utils/yielding';

export interface Progress {
  stage: 'gathering' | 'reading' | 'checking' | 'saving';
  /** From 0 to 1, for a stage that can tell. */
  fraction?: number;
}

export type Outcome =
  /** `partial` is a backup of only what memory had. */
  | { kind: 'exported' | 'offered' | 'exportedTooLarge'; name: string; partial: boolean }
  | { kind: 'restored' | 'nothingNew'; tasks: number; deleted: DeletedSince[] }
  | { kind: 'broughtBack'; tasks: number }
  | { kind: 'refused'; fault: BackupFault }
  | { kind: 'exportFailed' | 'saveFailed' };

/** Never rejects. Null when the user called it off. */
export type BackupJob = (report: (progress: Progress) => void) => Promise<Outcome | null>;

const FAILING_STORAGE_WAIT_MS = 10_000;

/** Null when the storage cannot be read, or is stuck in a write that the read would have to wait for. */
function readEverything(): Promise<AnyRecord[] | null> {
  return new Promise((resolve) => {
    const timer = setInterval(() => recordStore.store.getState().saveFailing && settle(null), FAILING_STORAGE_WAIT_MS);
    function settle(records: AnyRecord[] | null): void {
      clearInterval(timer);
      resolve(records);
    }
    recordStore.everything().then(settle, () => settle(null));
  });
}

/** It takes effect in memory at once, so a failing storage holds nothing up. */
const eraseExpired = (): void => void recordStore.eraseExpired(readNow().at).catch(() => {});

export const exportBackup: BackupJob = async (report) => {
  report({ stage: 'gathering' });
  const { at, day } = readNow();
  try {
    eraseExpired();
    const stored = await readEverything();
    const partial = stored === null;
    const name = backupName(day, partial);
    await yieldToUi();
    const text = backupText(stored ?? [...recordStore.store.getState().data.groups.values()].flat(), at);
    await yieldToUi();
    // A file that is too large to restore is still the user's only way to take their data out.
    const { size, delivered } = await offerFile(name, text);
    return { kind: size > MAX_BACKUP_BYTES ? 'exportedTooLarge' : delivered ? 'exported' : 'offered', name, partial };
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
  const { accepted } = await recordStore.merge(records);
  eraseExpired();
  return {
    kind: accepted > 0 ? 'restored' : 'nothingNew',
    tasks: records.filter(isLiveTask).length,
    deleted: deletedSince(records, known),
  };
}

export const restoreFromFile: BackupJob = async (report) => {
  let onFailure: Outcome = { kind: 'refused', fault: { cause: 'unreadable' } };
  try {
    const file = await chooseFile();
    if (!file) return null;
    report({ stage: 'reading' });
    const text = await readText(file, MAX_BACKUP_BYTES);
    if (typeof text !== 'string') return { kind: 'refused', fault: text };
    onFailure = { kind: 'saveFailed' };
    return await restoreText(text, report);
  } catch (error) {
    return error instanceof RefusedBackup ? { kind: 'refused', fault: error.fault } : onFailure;
  }
};

/** These tasks may be archived, so they are merged rather than committed. The merge gives erased ones their words. */
export const bringBack =
  (deleted: DeletedSince[]): BackupJob =>
  async (report) => {
    report({ stage: 'saving' });
    const records = deleted.flatMap((item) => item.records);
    try {
      const groups = await recordStore.readGroups([...new Set(records.map(groupIdOf))]);
      await recordStore.merge([...undeleted(groups, readNow().at), ...records]);
      return { kind: 'broughtBack', tasks: deleted.length };
    } catch {
      return { kind: 'saveFailed' };
    }
  };
