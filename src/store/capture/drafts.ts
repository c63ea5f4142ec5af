import { create } from 'zustand';

import { isErased } from '@/domain/records/erasure';
import { ownerOf } from '@/domain/records/groups';
import { splitId } from '@/domain/routines/ids';
import type { Bucket } from '@/domain/tasks/tasks';
import { scheduleEdit } from '@/store/records/pendingEdits';
import { persistedValue } from '@/store/records/persistedValue';
import { recordStore } from '@/store/records/recordStore';

export const TODAY_DRAFT = 'quickAdd';
export const TASKS_DRAFT = 'quickAddOnTasks';

export interface Draft {
  text?: string;
  /** The day chip, once the user has chosen one. */
  bucket?: Bucket;
  /** Dates in the text are to stay words. */
  plain?: boolean;
}

type Drafts = Record<string, Draft>;

const NO_DRAFT: Draft = {};

/** Text that is typed but not sent, by field. It outlives its screen and a restart. A task's field has its id after a colon. */
const useDrafts = create<Drafts>(() => ({}));
const stored = persistedValue<Drafts>('drafts');
let lastSaved = '{}';

export const useDraft = (field: string): Draft => useDrafts((drafts) => drafts[field] ?? NO_DRAFT);

export const useDraftBucket = (field: string): Bucket | undefined => useDrafts((drafts) => drafts[field]?.bucket);

/** As of this very moment, which a second Return in the same frame must see. */
export const readDraft = (field: string): Draft => useDrafts.getState()[field] ?? NO_DRAFT;

function saveDrafts(): void {
  const { groups } = recordStore.store.getState().data;
  const wasErased = (field: string): boolean =>
    isErased(ownerOf(groups.get(splitId(field.split(':')[1] ?? '')[0]) ?? []));
  const unsent = Object.fromEntries(
    Object.entries(useDrafts.getState()).filter(([field, { text }]) => text && !wasErased(field)),
  );
  if (JSON.stringify(unsent) !== lastSaved) stored.save(unsent);
  lastSaved = JSON.stringify(unsent);
}

export function changeDraft(field: string, changes: Draft): void {
  useDrafts.setState({ [field]: { ...readDraft(field), ...changes } });
  scheduleEdit('drafts', saveDrafts);
}

export async function loadDrafts(): Promise<void> {
  const earlier = await stored.load();
  if (!earlier) return;
  lastSaved = JSON.stringify(earlier);
  useDrafts.setState((typed) => ({ ...earlier, ...typed }));
}
