import { engine } from './app';
import { wakeApp } from './locale';
import { restoreIfNew } from './sync';

/** Begins as the app's code is loaded, so that the storage works while the router starts. */
export const glimpsed: Promise<boolean> = engine.glimpse();

/** Opens all the data for the screens. After a failure the next call tries again. */
export const openApp = (): Promise<void> => wakeApp().then(restoreIfNew);
