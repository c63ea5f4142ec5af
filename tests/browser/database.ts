import type { Page } from '@playwright/test';

/** Everything in the app's database, after writing `changes` to it. With `replace`, nothing else is kept. */
export const stored = (page: Page, changes: Record<string, string> = {}, { replace = false } = {}) =>
  page.evaluate(
    async ({ changes, replace }) => {
      const done = (request) => new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const db = await done(indexedDB.open('gentle-do-list'));
      const table = db.transaction(db.objectStoreNames[0], 'readwrite').objectStore(db.objectStoreNames[0]);
      if (replace) [table, localStorage].forEach((store) => store.clear());
      for (const [key, text] of Object.entries(changes)) table.put(text, key);
      const [keys, texts] = await Promise.all([done(table.getAllKeys()), done(table.getAll())]);
      await new Promise((resolve) => (table.transaction.oncomplete = resolve));
      db.close();
      return Object.fromEntries<string>(keys.map((key, index) => [key, texts[index]]));
    },
    { changes, replace },
  );

/** A page of the same site that does not run the app. */
export const leaveApp = (page: Page) => page.goto('/metadata.json');
