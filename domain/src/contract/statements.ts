export const statementsContract = {};
