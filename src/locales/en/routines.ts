export const routines = {} as const;
