export const teamMail = {};
