export const errors = {
  inviteInvalid: 'This invite is no longer valid',
};

export const notices = {};
