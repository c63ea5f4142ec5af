/** async-storage's calls over a map that the test can look into. */
export function memoryStorage(values = new Map<string, string>()) {
  return {
    values,
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setMany: async (entries) => void Object.entries<string>(entries).forEach(([key, text]) => values.set(key, text)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}
