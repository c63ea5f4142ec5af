import { useEffect, useState } from 'react';

import { flushEdits, scheduleEdit } from '@/store/records/pendingEdits';

/** Text over its limit is never stored, so it waits here, by field, for the user to come back and shorten it. */
const tooLong = new Map<string, string>();

interface Autosave {
  /** What the field holds while it is being edited, or is over its limit. Otherwise it shows the stored text. */
  typed: string | undefined;
  /** `save` runs once typing pauses. */
  edit(text: string, outcome: { fits: boolean; save?: () => void }): void;
  leave(): void;
}

export function useAutosave(field: string): Autosave {
  const [typed, setTyped] = useState(() => tooLong.get(field));
  useEffect(() => flushEdits, []);
  return {
    typed,
    edit(text, { fits, save }) {
      setTyped(text);
      if (fits) tooLong.delete(field);
      else tooLong.set(field, text);
      if (save) scheduleEdit(field, save);
    },
    leave() {
      flushEdits();
      setTyped(tooLong.get(field));
    },
  };
}
