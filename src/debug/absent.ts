/** What a release build gets in place of the debug panel; see metro.config.js. */
export const DebugCard = (): null => null;
