import { AppState } from 'react-native';

const PAUSE_MS = 400;

const pending = new Map<string, () => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

/** Saves what is being typed now: on leaving the field or the app, and before any other change. */
export function flushEdits(): void {
  clearTimeout(timer);
  const saves = [...pending.values()];
  pending.clear();
  for (const save of saves) save();
}

/** Saves once typing pauses, in place of the save for the keystroke before. */
export function scheduleEdit(field: string, save: () => void): void {
  pending.set(field, save);
  clearTimeout(timer);
  timer = setTimeout(flushEdits, PAUSE_MS);
}

AppState.addEventListener('change', flushEdits);
