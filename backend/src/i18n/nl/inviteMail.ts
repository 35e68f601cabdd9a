export const inviteMail = {
  subject: '{{admin}} nodigt je uit voor {{team}}',
  heading: 'Doe mee met {{team}} op Benchpot',
  body: 'Hoi {{name}}, {{admin}} heeft je aan het team toegevoegd. Doe mee om te zien wat er voor jou openstaat, te betalen en te laten weten of je speelt.',
  action: 'Meedoen met het team',
  smallPrint:
    'Deze link is alleen voor jou. Hij werkt één keer, {{days}} dagen lang. Ken je dit team niet? Negeer deze e-mail dan.',
};
