export const cashBook = {};
