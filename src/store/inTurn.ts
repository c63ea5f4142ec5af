/**
 * For work that brings something outside level with the store. Runs never overlap, and calls that come during one share
 * the next. A failure is only logged: the next change or return to the app runs it again.
 */
export function inTurn(work: () => Promise<void>): () => Promise<void> {
  let last = Promise.resolve();
  let waiting = false;
  return () => {
    if (waiting) return last;
    waiting = true;
    last = last
      .then(() => {
        waiting = false;
        return work();
      })
      .catch(console.warn);
    return last;
  };
}
