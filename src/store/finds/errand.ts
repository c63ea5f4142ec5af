import { create } from 'zustand';

/** While the companion is away fetching a find, the find is already stored but its parcel is not yet shown. */
export const useErrand = create<{ away: boolean }>(() => ({ away: false }));
