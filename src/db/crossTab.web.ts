import { newId } from '@/domain/records/ids';

import type { CrossTab, Unsaved } from './crossTab';
import { decode, encode } from './encoding';
import { FORMAT } from './layout';

const NAME = 'gentle-do-list';
const LEFTOVER = `${NAME}/unsaved/${FORMAT}/`;

const channel = new BroadcastChannel(NAME);

/** The leftovers whose changes are in this tab's memory. */
let held: string[] = [];

function dropLeftovers(): void {
  for (const key of held.splice(0)) localStorage.removeItem(key);
}

export const crossTab: CrossTab = {
  // Browsers offer locks on localhost and over HTTPS only.
  exclusively: async (work) => (navigator.locks ? await navigator.locks.request(NAME, work) : work()),
  announceWrite: () => channel.postMessage(null),
  onOtherWrite: (listener) => channel.addEventListener('message', listener),
  dropLeftovers,

  leaveOnClose(unsaved) {
    addEventListener('pagehide', () => {
      const left = unsaved();
      if (left.records.length === 0 && !left.device) return;
      const key = `${LEFTOVER}${Date.now()}/${newId()}`;
      localStorage.setItem(key, encode(left));
      dropLeftovers();
      held = [key];
    });
  },

  collectLeftovers() {
    const keys = Object.keys(localStorage).filter((key) => key.startsWith(LEFTOVER));
    return keys.sort().flatMap((key) => {
      try {
        const left = decode<Unsaved>(localStorage.getItem(key) ?? '');
        held.push(key);
        return [left];
      } catch {
        // An unreadable one stays where it is, and holds up no other.
        return [];
      }
    });
  },
};
