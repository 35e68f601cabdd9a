export const accountMail = {};
