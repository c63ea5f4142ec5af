import type { FocusSnapshot } from './snapshot';

/** What each platform shows outside the app. */
export interface Surfaces {
  /** Takes in any ticks that are waiting, then draws the widgets. */
  publish(): Promise<void>;
  /** Null takes the timer away. */
  showFocus(focus: FocusSnapshot | null): Promise<void>;
  /** Called once, at the start. `runInBackground` runs work with the data open, then saves and refreshes everything. */
  listen(runInBackground: (work: () => Promise<void>) => Promise<void>): void;
}
