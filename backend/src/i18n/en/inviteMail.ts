export const inviteMail = {
  subject: '{{admin}} invited you to {{team}}',
  heading: 'Join {{team}} on Benchpot',
  body: 'Hi {{name}}, {{admin}} added you to the team. Join to see what you owe, pay it, and say if you are playing.',
  action: 'Join the team',
  smallPrint:
    'This link is only for you. It works once, for {{days}} days. If you do not know this team, ignore this e-mail.',
};
