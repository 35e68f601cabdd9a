export const payments = '';
