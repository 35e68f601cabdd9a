export const goalsContract = {};
