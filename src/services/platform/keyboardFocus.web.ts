import { speak } from './screenReader';

interface Place {
  control: HTMLElement;
  /** The controls just before it and before its row. If it leaves, whatever then follows them has taken its place. */
  anchors: (HTMLElement | undefined)[];
}

/** Orca says nothing of a focus that arrives in the same moment as its last holder leaves. */
const MEND_AFTER_MS = 300;

const places = new WeakMap<HTMLElement, Place>();
let lastScreen: HTMLElement | undefined;
/** A browser does not tell of a screen reader, but it shows whether keys moved the focus. */
let byKeys = false;
let touched = false;

export const needsMoreTime = async (): Promise<boolean> => byKeys;

const isShown = (element: Element): boolean => element.getClientRects().length > 0;
const allShown = (root: ParentNode, selector: string): HTMLElement[] =>
  [...root.querySelectorAll<HTMLElement>(selector)].filter(isShown);
const controlsOf = (root: ParentNode): HTMLElement[] => allShown(root, '[tabindex="0"], button, input, textarea');
const currentScreen = (): HTMLElement | undefined => allShown(document, 'main').at(-1);

export function focusHeading(): void {
  const heading = currentScreen()?.querySelector('h1');
  if (!heading) return;
  heading.tabIndex = -1;
  heading.style.outline = 'none';
  heading.focus({ preventScroll: true });
}

function remember(control: HTMLElement): void {
  const screen = control.closest('main');
  if (!screen || control.closest('[data-testid=toast]')) return;
  const controls = controlsOf(screen);
  const rowStart = controlsOf(control.closest('[data-testid=task-row]') ?? control)[0] ?? control;
  places.set(screen, { control, anchors: [control, rowStart].map((one) => controls[controls.indexOf(one) - 1]) });
}

function mend(): void {
  const screen = currentScreen();
  const active = document.activeElement;
  const lost = !active || active === document.body || !isShown(active);
  if (!screen || (!lost && screen === lastScreen)) return;
  lastScreen = screen;
  const place = places.get(screen);
  const controls = controlsOf(screen);
  const anchor = place?.anchors.find((one) => one?.isConnected);
  const heir = place?.control.isConnected ? place.control : anchor && controls[controls.indexOf(anchor) + 1];
  if (heir) heir.focus();
  else focusHeading();
  // Orca may follow the focus to a new screen without a word.
  if (!place) speak(screen.querySelector('h1')?.textContent ?? '');
}

/** A browser drops the focus when its holder leaves or the screen changes. This hands it on, while keys are in use. */
export function keepFocus(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const changes = new MutationObserver(() => {
    clearTimeout(timer);
    timer = setTimeout(mend, MEND_AFTER_MS);
  });
  function onFocus({ target }: FocusEvent): void {
    const control = target as HTMLElement;
    // A text field shows its focus after a touch too.
    if (!control.matches('input, textarea')) byKeys = !touched && control.matches(':focus-visible');
    clearTimeout(timer);
    if (!byKeys) return changes.disconnect();
    lastScreen = currentScreen();
    remember(control);
    changes.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class', 'aria-hidden'] });
  }
  // A focus that the app moves shows as if keys had moved it, even to someone who only touches.
  function onTouch(): void {
    touched = true;
    byKeys = false;
    changes.disconnect();
  }
  const listening = new AbortController();
  const options = { capture: true, passive: true, signal: listening.signal };
  document.addEventListener('focusin', onFocus, options);
  document.addEventListener('touchstart', onTouch, options);
  document.addEventListener('keydown', () => (touched = false), options);
  return () => {
    listening.abort();
    changes.disconnect();
    clearTimeout(timer);
  };
}
