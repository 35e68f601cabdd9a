export const isPremium = (team: { premiumUntil: string | null }, now: Date) =>
  team.premiumUntil !== null && new Date(team.premiumUntil) > now;
