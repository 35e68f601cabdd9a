export const premiumContract = {};
