export const auth = {
  email: 'E-mail',
  password: 'Password',
  signIn: 'Sign in',
};
