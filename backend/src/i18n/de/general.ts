export const general = {
  formerMember: 'Ehemaliges Mitglied',
  tagline: 'Die Mannschaftskasse, die sich selbst führt.',
};
