import { createContext } from 'react';

/** Lifts a held row to be dragged. `onHeld` is called if it is let go without a drag. */
export type HoldRow = (id: string, onHeld: () => void) => void;

export const HoldContext = createContext<HoldRow>((_, onHeld) => onHeld());
