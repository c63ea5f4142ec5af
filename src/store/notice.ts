import { create } from 'zustand';

import type { Amount } from '@/domain/rewards';

export interface Notice {
  text: string;
  /** Shown under the text, and spoken with it. */
  paid?: Amount;
  undo?: () => void;
}

const SHOWN_MS = 6000;
/** A message with nothing to undo or to count has less need to stay in the way. */
const BRIEF_MS = 4000;

export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function clearNotice(): void {
  clearTimeout(timer);
  useNotice.setState({ notice: null });
}

/** The toast. A new one replaces the last, and its Undo with it. */
export function showNotice(notice: Notice): void {
  clearTimeout(timer);
  timer = setTimeout(clearNotice, notice.undo || notice.paid ? SHOWN_MS : BRIEF_MS);
  useNotice.setState({ notice });
}
