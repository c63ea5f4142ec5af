import type { Context } from '@/domain/records/data';
import { reversalsOf, revert, type Reversal } from '@/domain/records/undo';
import { releaseLists } from '@/store/lists/listSnapshot';
import { dispatch } from '@/store/records/recordStore';
import type { AnyRecord } from '@/types/records';

import { showToast, type ToastMessage } from './toast';

/** Dispatches a rule, and gives its records with a way to take them back. */
export function dispatchUndoable<T extends AnyRecord[]>(rule: (context: Context) => T): { records: T; undo(): void } {
  let reversals: Reversal[] = [];
  const records = dispatch((context) => {
    const changed = rule(context);
    reversals = reversalsOf(context.data, changed);
    return changed;
  });
  function undo(): void {
    dispatch((context) => revert(context, reversals));
    releaseLists();
  }
  return { records, undo };
}

/** Dispatches a rule and, if it changed anything, says so in a toast with Undo. */
export function undoably<T extends AnyRecord[]>(message: string | ToastMessage, rule: (context: Context) => T): T {
  const { records, undo } = dispatchUndoable(rule);
  releaseLists();
  if (records.length > 0) showToast({ ...(typeof message === 'string' ? { text: message } : message), undo });
  return records;
}
