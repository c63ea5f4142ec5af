import { create } from 'zustand';

import type { Segment } from '@/domain/lists/lists';
import type { CollapsibleSection } from '@/domain/lists/rows';
import { changeDraft, TASKS_DRAFT } from '@/store/capture/drafts';
import type { Task } from '@/types/records';

interface ListView {
  segment: Segment;
  categoryId: string | null;
  openSections: Partial<Record<CollapsibleSection, boolean>>;
  /** Tasks whose rows show all their steps. */
  expanded: Partial<Record<string, boolean>>;
}

/** How the user left the lists. It outlives a change of tab, and is not stored. */
export const useListView = create<ListView>(() => ({
  segment: 'today',
  categoryId: null,
  openSections: {},
  expanded: {},
}));

export const toggleSection = (fold: CollapsibleSection): void =>
  useListView.setState(({ openSections }) => ({ openSections: { ...openSections, [fold]: !openSections[fold] } }));

export const toggleSteps = (taskId: string): void =>
  useListView.setState(({ expanded }) => ({ expanded: { ...expanded, [taskId]: !expanded[taskId] } }));

/** The task whose snooze and reschedule sheet is open. */
export const usePostponing = create<{ task: Task | null }>(() => ({ task: null }));

/** The add bar on Tasks follows the segment again. */
export function showSegment(segment: Segment): void {
  useListView.setState({ segment });
  changeDraft(TASKS_DRAFT, { bucket: undefined });
}
