export const plus = {} as const;
