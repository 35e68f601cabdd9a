export const accountMail = {
  codeValidity: 'The code and the button work once, for {{minutes}} minutes.',
  notRequested: 'If you did not ask for this, you can ignore this e-mail.',
  magicLink: {
    subject: 'Your magic link for Benchpot',
    heading: 'Come on in',
    body: 'Type this code in the app, or use the button.',
    action: 'Sign in to Benchpot',
  },
  passwordReset: {
    subject: 'Choose a new Benchpot password',
    heading: 'Forgot your password?',
    body: 'Type this code in the app, or use the button, to choose a new one.',
    action: 'Choose a new password',
  },
  noAccount: {
    subject: 'There is no Benchpot account for this address',
    heading: 'No account here yet',
    body: 'You asked for a new password, but this address has no account. You may have signed up with another one.',
    action: 'Create an account',
  },
  confirmEmail: {
    subject: 'Confirm your address for Benchpot',
    heading: 'Is this your address?',
    body: 'Confirm it within {{days}} days, so that reminders and changes of plan from your team can reach you here.',
    action: 'Confirm my address',
  },
  emailChanged: {
    subject: 'Your Benchpot address has changed',
    heading: 'Your address has changed',
    body: 'Your Benchpot account now uses {{email}}. We will send nothing more to this address.',
    warning: 'If that was not you, tell the admins of your teams straight away.',
  },
  passwordChanged: {
    subject: 'Your Benchpot password has changed',
    heading: 'Your password has changed',
    body: 'Your other devices were signed out.',
    warning: 'If that was not you, choose a new password now.',
  },
  teamDeleted: {
    subject: '{{team}} was deleted',
    body: '{{actor}} deleted {{team}} on Benchpot, with its kitty, fines and calendar.',
    restore:
      'For {{days}} days, an admin can restore it from their team list. After that it is gone for good.',
    action: 'Open my teams',
  },
};
