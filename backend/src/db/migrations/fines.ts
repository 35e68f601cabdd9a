export const fines = '';
