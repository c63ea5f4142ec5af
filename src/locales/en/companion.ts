export const companion = {} as const;
