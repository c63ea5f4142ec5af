/** Before Android 12, SQLite takes 999 variables in a query, and each of these calls makes one with all its keys. */
function limited(keys: string[]): string[] {
  if (keys.length > 999) throw new Error('too many SQL variables');
  return keys;
}

/** async-storage's calls over a map that the test can look into. */
export function memoryStorage(values = new Map<string, string>()) {
  return {
    values,
    getMany: async (keys: string[]) => Object.fromEntries(limited(keys).map((key) => [key, values.get(key) ?? null])),
    setMany: async (entries: Record<string, string>) =>
      limited(Object.keys(entries)).forEach((key) => values.set(key, entries[key])),
    removeMany: async (keys: string[]) => limited(keys).forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}
