export const errors = {
  emailTaken: 'This address already has an account. Sign in instead.',
  wrongPassword: 'That e-mail and password do not match.',
};
