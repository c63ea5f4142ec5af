import type { Surfaces } from './types';

/** A browser has no widgets and no lock screen. The phones' versions are beside this file. */
export const surfaces: Surfaces = {
  async publish() {},
  async showFocus() {},
  listen() {},
};
