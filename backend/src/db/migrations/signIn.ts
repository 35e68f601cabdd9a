export const signIn = '';
