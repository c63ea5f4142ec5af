import { create } from 'zustand';

/** Text that is typed but not saved, by field. It outlives its screen, so leaving one loses nothing. */
const useDrafts = create<Record<string, string | undefined>>(() => ({}));

export const useDraft = (field: string): string | undefined => useDrafts((drafts) => drafts[field]);

/** The text as of this very moment, which a second Return in the same frame must see. */
export const readDraft = (field: string): string | undefined => useDrafts.getState()[field];

export const setDraft = (field: string, text: string | undefined): void => useDrafts.setState({ [field]: text });
