export const deleted = {};
