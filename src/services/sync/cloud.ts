import type { Cloud } from './types';

/** A browser has no private cloud. The phones' are in the files beside this one. */
export const platformCloud = (): Cloud | null => null;
