export const bookkeepingContract = {};
