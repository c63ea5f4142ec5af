import { newId } from '@/domain/ids';

import { FORMAT } from './layout';
import type { Tabs, Unsaved } from './tabs';

const NAME = 'gentle-do-list';
const LEFTOVER = `${NAME}/unsaved/${FORMAT}/`;

const channel = new BroadcastChannel(NAME);

export const tabs: Tabs = {
  // Browsers offer locks on localhost and over HTTPS only.
  exclusively: async (work) => (navigator.locks ? await navigator.locks.request(NAME, work) : work()),
  announceWrite: () => channel.postMessage(null),
  onOtherWrite: (listener) => channel.addEventListener('message', listener),

  leaveOnClose(unsaved) {
    addEventListener('pagehide', () => {
      const left = unsaved();
      if (left.records.length > 0 || left.device) localStorage.setItem(LEFTOVER + newId(), JSON.stringify(left));
    });
  },

  async collectLeftovers(save) {
    for (const [key, text] of Object.entries<string>(localStorage)) {
      if (!key.startsWith(LEFTOVER)) continue;
      await save(JSON.parse(text) as Unsaved);
      localStorage.removeItem(key);
    }
  },
};
