/** Text limits count code points. */
export const TEXT_LIMITS = { title: 200, step: 120, notes: 10_000, category: 30, treat: 40, nickname: 20 } as const;

export const MAX_PASTED_LINES = 200;
export const MAX_REPEAT_INTERVAL = 365;
export const MAX_TREAT_PRICE = 9999;
