import { create } from 'zustand';

import type { Milestone } from '@/domain/rewards/milestones';
import type { Amount } from '@/domain/rewards/rewards';
import { needsMoreTime } from '@/services/platform/keyboardFocus';

export interface ToastMessage {
  text: string;
  /** The title of the task or step that it is about. */
  subject?: string;
  /** Shown under the text, and spoken with it. */
  paid?: Amount;
  milestones?: Milestone[];
  /** Only spoken, after the rest. */
  next?: string;
  undo?: () => void;
  action?: { label: string; run(): void };
}

const SHOWN_MS = 6000;
/** A message with nothing to undo or to count has less need to stay in the way. */
const BRIEF_MS = 4000;
/** Hearing the message can take the whole six seconds, and Undo is still to be found. */
const MORE_TIME_MS = 24000;

export const useToast = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function clearToast(): void {
  clearTimeout(timer);
  useToast.setState({ toast: null });
}

async function expire(toast: ToastMessage): Promise<void> {
  const stays = toast.undo && (await needsMoreTime());
  if (useToast.getState().toast !== toast) return;
  if (stays) timer = setTimeout(clearToast, MORE_TIME_MS);
  else clearToast();
}

/** The toast. A new one replaces the last, and its Undo with it. */
export function showToast(toast: ToastMessage): void {
  clearTimeout(timer);
  timer = setTimeout(() => expire(toast), toast.undo || toast.paid || toast.action ? SHOWN_MS : BRIEF_MS);
  useToast.setState({ toast });
}
