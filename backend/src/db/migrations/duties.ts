export const duties = '';
