export const inviteMail = {
  subject: '{{admin}} lädt dich zu {{team}} ein',
  heading: 'Komm zu {{team}} auf Benchpot',
  body: 'Hallo {{name}}, {{admin}} hat dich zum Team hinzugefügt. Tritt bei, um zu sehen, was bei dir offen ist, zu bezahlen und zu sagen, ob du spielst.',
  action: 'Dem Team beitreten',
  smallPrint:
    'Dieser Link ist nur für dich. Er funktioniert einmal und gilt {{days}} Tage. Wenn du das Team nicht kennst, ignoriere diese E-Mail.',
};
