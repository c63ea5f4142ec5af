import { create } from 'zustand';

/** Tasks added during this visit to a list. In a long one they stand first, where the user can see that they arrived. */
export const useJustAdded = create<{ ids: string[] }>(() => ({ ids: [] }));

export function forgetJustAdded(): void {
  if (useJustAdded.getState().ids.length > 0) useJustAdded.setState({ ids: [] });
}
