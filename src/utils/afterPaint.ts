/** Runs after the frame that answers the current tap, and after the storage write that was waiting on that frame. */
export function afterPaint(work: () => void): void {
  requestAnimationFrame(() => setTimeout(() => requestAnimationFrame(work)));
}
