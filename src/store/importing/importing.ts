import { create } from 'zustand';

import { type ImportFile, readImport, type Reading } from '@/domain/importing/readImport';
import { type IdentifiedTask, importRecords, newAmong } from '@/domain/importing/records';
import { type ImportFault, MAX_IMPORT_BYTES, RefusedImport } from '@/domain/importing/source';
import { discarded } from '@/domain/records/erasure';
import { t } from '@/locales';
import { chooseFile } from '@/services/backup/file';
import { readText } from '@/services/backup/readText';
import { parseOptions } from '@/store/capture/quickAdd';
import { currentContext, recordStore } from '@/store/records/recordStore';
import { readNow } from '@/store/time/clock';
import { showToast } from '@/store/ui/toast';
import type { AnyRecord } from '@/types/records';
import { forEachYielding } from '@/utils/yielding';

export interface PendingImport {
  stage: 'preview';
  file: ImportFile;
  reading: Reading;
  /** Those of its tasks that are not here yet. */
  tasks: IdentifiedTask[];
}

export type ImportState =
  | { stage: 'idle' }
  | { stage: 'reading' | 'saving'; fraction?: number }
  | PendingImport
  | { stage: 'refused'; fault: ImportFault | { cause: 'saveFailed' } };

export const useImport = create<ImportState>(() => ({ stage: 'idle' }));

const show = (state: ImportState): void => useImport.setState(state, true);

/** Counts the readings, so that one which the user has left cannot replace a later one. */
let turn = 0;

const refuse = (error: unknown): void =>
  show({ stage: 'refused', fault: error instanceof RefusedImport ? error.fault : { cause: 'unreadable' } });

/** `chosenDayFirst` is the user's answer to what 03/04 means. */
export async function previewImport(file: ImportFile, chosenDayFirst?: boolean): Promise<void> {
  const own = ++turn;
  let shown = 0;
  function report(fraction: number): void {
    if (own === turn && fraction - shown >= 0.05) show({ stage: 'reading', fraction: (shown = fraction) });
  }
  show({ stage: 'reading' });
  try {
    const reading = await readImport(file, { ...parseOptions(), chosenDayFirst }, report);
    const tasks = await newAmong(reading.tasks, recordStore.readGroups);
    if (own === turn) show({ stage: 'preview', file, reading, tasks });
  } catch (error) {
    if (own === turn) refuse(error);
  }
}

/** Asks for a file and reads it. `onChosen` shows the screen, and is not called if the user cancels. */
export async function chooseImport(onChosen: () => void): Promise<void> {
  try {
    const file = await chooseFile();
    if (!file) return;
    show({ stage: 'reading' });
    onChosen();
    const text = await readText(file, MAX_IMPORT_BYTES);
    if (typeof text === 'string') await previewImport({ name: file.name, text });
    else show({ stage: 'refused', fault: text });
  } catch (error) {
    refuse(error);
    onChosen();
  }
}

async function undoImport(records: AnyRecord[]): Promise<void> {
  const { at } = readNow();
  const gone: AnyRecord[] = [];
  await forEachYielding(records, (record) => record.type === 'step' || gone.push(discarded(record, at)));
  await recordStore.merge(gone).catch(() => showToast({ text: t('backup.saveFailed') }));
}

/** Adds all of the tasks or none, and says which. */
export async function confirmImport({ tasks }: PendingImport): Promise<boolean> {
  show({ stage: 'saving' });
  try {
    const records = await importRecords(currentContext(), tasks);
    await recordStore.merge(records);
    const someday = tasks.filter(({ dueDate }) => dueDate === null).length;
    const text = [
      t('importing.added', { count: tasks.length }),
      someday > 0 && t('importing.inSomeday', { count: someday }),
    ];
    showToast({ text: text.filter(Boolean).join(' '), undo: () => void undoImport(records) });
    show({ stage: 'idle' });
    return true;
  } catch {
    show({ stage: 'refused', fault: { cause: 'saveFailed' } });
    return false;
  }
}
