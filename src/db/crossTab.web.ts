import { newId, newWriterName } from '@/domain/records/ids';

import { FORMAT } from './layout';
import type { CrossTab, Unsaved } from './crossTab';
import { encode, tryDecode } from './encoding';

const NAME = 'gentle-do-list';
const leftoverPrefix = (format = FORMAT): string => `${NAME}/unsaved/${format}/`;

const channel = new BroadcastChannel(NAME);

/** The leftovers whose changes are in this tab's memory. */
let held: string[] = [];

function dropLeftovers(format?: number): void {
  const dropped = held.filter((key) => key.startsWith(leftoverPrefix(format)));
  for (const key of dropped) localStorage.removeItem(key);
  held = held.filter((key) => !dropped.includes(key));
}

export const crossTab: CrossTab = {
  tabName: newWriterName(),
  // Browsers offer locks on localhost and over HTTPS only.
  exclusively: async (work) => (navigator.locks ? await navigator.locks.request(NAME, work) : work()),
  announceWrite: () => channel.postMessage(null),
  onOtherWrite: (listener) => channel.addEventListener('message', listener),
  dropLeftovers,

  leaveOnClose(unsaved) {
    addEventListener('pagehide', () => {
      const left = unsaved();
      if (left.records.length === 0 && !left.device) return;
      const key = `${leftoverPrefix()}${Date.now()}/${newId()}`;
      localStorage.setItem(key, encode(left));
      dropLeftovers();
      held = [key];
    });
  },

  collectLeftovers(format) {
    const keys = Object.keys(localStorage).filter((key) => key.startsWith(leftoverPrefix(format)));
    held.push(...keys);
    return keys.sort().flatMap((key) => tryDecode<Unsaved>(localStorage.getItem(key) ?? '') ?? []);
  },
};
