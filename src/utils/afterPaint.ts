/**
 * Runs in a later frame than the one that answers the current tap, once what was waiting on that frame, such as the
 * write to storage, has had its turn. Returns a way to call it off.
 */
export function afterPaint(work: () => void): () => void {
  let wanted = true;
  requestAnimationFrame(() => setTimeout(() => requestAnimationFrame(() => wanted && work())));
  return () => void (wanted = false);
}
