import { create } from 'zustand';

import type { Fold } from '@/domain/listItems';
import type { Segment } from '@/domain/lists';
import type { Task } from '@/types/records';

interface ListView {
  segment: Segment;
  categoryId: string | null;
  unfolded: Partial<Record<Fold, boolean>>;
  /** Tasks whose rows show all their steps. */
  expanded: Partial<Record<string, boolean>>;
}

/** How the user left the lists. It outlives a change of tab, and is not stored. */
export const useListView = create<ListView>(() => ({ segment: 'today', categoryId: null, unfolded: {}, expanded: {} }));

export const toggleFold = (fold: Fold): void =>
  useListView.setState(({ unfolded }) => ({ unfolded: { ...unfolded, [fold]: !unfolded[fold] } }));

export const toggleSteps = (taskId: string): void =>
  useListView.setState(({ expanded }) => ({ expanded: { ...expanded, [taskId]: !expanded[taskId] } }));

/** The task whose snooze and reschedule sheet is open. */
export const usePostponing = create<{ task: Task | null }>(() => ({ task: null }));
