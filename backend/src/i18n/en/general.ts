export const general = {
  formerMember: 'Former member',
  tagline: 'The team kitty that keeps itself.',
};
