import { create } from 'zustand';

import type { Amount } from '@/domain/rewards';
import { needsMoreTime } from '@/services/keyFocus';

export interface Notice {
  text: string;
  /** Shown under the text, and spoken with it. */
  paid?: Amount;
  /** Only spoken, after the rest. */
  next?: string;
  undo?: () => void;
}

const SHOWN_MS = 6000;
/** A message with nothing to undo or to count has less need to stay in the way. */
const BRIEF_MS = 4000;
/** Hearing the message can take the whole six seconds, and Undo is still to be found. */
const MORE_TIME_MS = 24000;

export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function clearNotice(): void {
  clearTimeout(timer);
  useNotice.setState({ notice: null });
}

async function expire(notice: Notice): Promise<void> {
  const stays = notice.undo && (await needsMoreTime());
  if (useNotice.getState().notice !== notice) return;
  if (stays) timer = setTimeout(clearNotice, MORE_TIME_MS);
  else clearNotice();
}

/** The toast. A new one replaces the last, and its Undo with it. */
export function showNotice(notice: Notice): void {
  clearTimeout(timer);
  timer = setTimeout(() => expire(notice), notice.undo || notice.paid ? SHOWN_MS : BRIEF_MS);
  useNotice.setState({ notice });
}
