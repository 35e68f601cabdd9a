export const goals = '';
