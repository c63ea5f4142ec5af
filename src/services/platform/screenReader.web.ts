/** A move of focus cuts speech short, so the words wait until a finished row has left and passed its focus on. */
const SETTLED_MS = 1100;
/** Words left in the region are spoken again when the screen changes. */
const KEPT_MS = 1500;

let region: HTMLElement | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;
let turn = 0;

export function speak(words: string): void {
  if (!region) {
    region = document.body.appendChild(document.createElement('div'));
    region.ariaLive = 'polite';
    region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;white-space:pre;opacity:0';
  }
  region.replaceChildren();
  clearTimeout(timer);
  timer = setTimeout(() => {
    // Orca drops a message that is the same as the last, so every other one ends in a space.
    region?.append(turn++ % 2 ? `${words}\u00a0` : words);
    timer = setTimeout(() => region?.replaceChildren(), KEPT_MS);
  }, SETTLED_MS);
}
