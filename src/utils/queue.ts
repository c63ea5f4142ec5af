/** Runs work one piece at a time, in the order asked. A failure goes to its caller and stops nothing else. */
export function createQueue(): <T>(work: () => Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}

/** For work that catches up with whatever has changed. Runs never overlap, and calls that come during one share the next. */
export function coalesced(work: () => Promise<void>): () => Promise<void> {
  const enqueue = createQueue();
  let next: Promise<void> | undefined;
  return () =>
    (next ??= enqueue(() => {
      next = undefined;
      return work();
    }));
}

/** Brings something outside level with the store. A failure is only logged: the next change or return runs it again. */
export const refresher = (work: () => Promise<void>): (() => Promise<void>) =>
  coalesced(() => work().catch(console.warn));
