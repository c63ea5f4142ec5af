import { unstable_LowPriority, unstable_scheduleCallback } from 'scheduler';

const SLICE_MS = 12;
/** More than a start or a tap ever has to go through, so neither waits for a turn. */
const UNBROKEN = 200;
const BETWEEN_CLOCK_READS = 16;

/** Lets touches and drawing go first. A timer would not do: Android stops those when the app leaves the screen. */
export const yieldToUi = (): Promise<void> =>
  new Promise((resolve) => unstable_scheduleCallback(unstable_LowPriority, () => resolve()));

/** `forEach`, for a list that can be as long as all of history. */
export async function forEachYielding<T>(items: Iterable<T>, work: (item: T, index: number) => void): Promise<void> {
  let index = 0;
  let sliceEnd = 0;
  for (const item of items) {
    if (index >= UNBROKEN && index % BETWEEN_CLOCK_READS === 0 && performance.now() >= sliceEnd) {
      await yieldToUi();
      sliceEnd = performance.now() + SLICE_MS;
    }
    work(item, index++);
  }
}
