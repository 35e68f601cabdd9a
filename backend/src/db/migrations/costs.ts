export const costs = '';
