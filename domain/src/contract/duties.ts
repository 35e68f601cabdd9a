export const dutiesContract = {};
