export const errors = {
  inviteInvalid: 'This invite is no longer valid',
  lastAdmin: 'A team needs an admin. Make someone else an admin first.',
  adminNeedsAccount: 'Only someone with an account can be an admin.',
  memberHasAccount: 'That only works for a member without an account.',
  memberAccountDeleted: 'They deleted their account. Send them a new invite instead.',
  mergeSameMember: 'Pick another member to merge into.',
  namesInvalid: 'Put each name on its own line, with at most 40 characters.',
  namesMissing: 'Enter at least one name.',
};

export const notices = {
  memberJoined: { title: '{{actor}} joined the team', body: 'They used an invite link.' },
  memberLeft: { title: '{{actor}} left the team', body: 'Their charges and payments stay.' },
  memberPromoted: {
    title: 'You are now an admin',
    body: '{{actor}} made you an admin of {{team}}.',
  },
  memberDemoted: {
    title: 'You are no longer an admin',
    body: '{{actor}} changed your role in {{team}}.',
  },
  memberRestored: { title: 'You are back in {{team}}', body: '{{actor}} brought you back.' },
};
