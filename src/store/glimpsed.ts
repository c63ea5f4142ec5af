import { engine } from './app';

/** Begins as the app's code is loaded, so that the storage works while the router starts. */
export const glimpsed: Promise<boolean> = engine.glimpse();
