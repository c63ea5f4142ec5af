export const deleted = {} as const;
