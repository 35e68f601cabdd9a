export const receiptsContract = {};
