export const fixturesContract = {};
