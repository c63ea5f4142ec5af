/** A phone's screen reader moves on by itself when what it was on leaves. */
export const keepFocus = (): (() => void) => () => {};

export function focusHeading(): void {}
