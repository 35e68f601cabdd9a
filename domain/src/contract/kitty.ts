export const kittyContract = {};
