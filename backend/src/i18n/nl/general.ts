export const general = {
  formerMember: 'Oud-lid',
  tagline: 'De teamkas die zichzelf bijhoudt.',
};
