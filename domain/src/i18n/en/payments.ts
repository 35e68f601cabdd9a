export const errors = {
  noProvider: 'Online payment is not set up on this Benchpot server. Pay by bank transfer.',
  noProviderAccount:
    'Your team has not connected an account for online payments. Pay by bank transfer.',
  providerUnavailable:
    'The payment page could not be opened, and nothing was charged. Try again, or pay by transfer.',
  reservationReleased: 'These charges changed just now. Check them and try again.',
  notATransfer: 'Only a bank transfer can be confirmed or rejected.',
  statementLinkInvalid: 'This link is no longer valid',
};

export const notices = {
  paymentSucceeded: {
    title: 'Payment received',
    body: 'Your {{amount, money}} reached {{team}}. Thank you!',
  },
  paymentFailed: {
    title: 'Your payment did not go through',
    body: 'The payment of {{amount, money}} failed. You can try again.',
  },
  paymentExpired: {
    title: 'Your payment link expired',
    body: 'The link for {{amount, money}} was not used in time. You can make a new one.',
  },
  paymentCancelled: {
    title: 'Your payment was cancelled',
    body: '{{actor}} cancelled your waiting payment of {{amount, money}}.',
  },
  paymentSuperseded: {
    title: 'No need to pay twice',
    body: 'An earlier payment came through after all, so your waiting payment of {{amount, money}} was cancelled.',
  },
  latePaymentReceived: {
    title: 'A late payment from {{name}}',
    body: '{{amount, money}} arrived through a link that had already ended. It paid their charges.',
  },
  latePaymentCredited: {
    title: 'A late payment from {{name}}',
    body: '{{amount, money}} arrived through a link that had already ended. They get back {{credit, money}} of it.',
  },
  transferClaimed: {
    title: 'A transfer to confirm',
    body: '{{actor}} says they transferred {{amount, money}}.',
  },
  transferConfirmed: {
    title: 'Transfer confirmed',
    body: '{{actor}} confirmed that your {{amount, money}} arrived.',
  },
  transferRejected: {
    title: 'Your transfer was not confirmed',
    body: '{{actor}} rejected your transfer of {{amount, money}}: {{reason}}',
  },
  providerAccountChanged: {
    title: 'The account for online payments changed',
    body: '{{actor}} now sends the online payments of {{team}} to {{account}}.',
  },
  providerAccountDisconnected: {
    title: 'Online payments are off',
    body: '{{actor}} disconnected the account for the online payments of {{team}}.',
  },
};
