import { amountLimit } from '@benchpot/domain/rules/currencies';
import type { TeamScope } from '../../db/scope';
import { invalidField } from '../../refusals';

/** The team, author and time that every line of money history carries. */
export const stampOf = ({ team, actor, now }: TeamScope) => ({
  teamId: team.id,
  createdBy: actor?.id ?? null,
  createdAt: now,
});

export function requireWithinLimit(
  { team: { currency } }: TeamScope,
  cents: number,
  field = 'amountCents',
) {
  const limit = amountLimit(currency);
  if (cents > limit) throw invalidField(field, 'amountTooLarge', { limit, currency });
}

/** The day given, or today. Money is never dated ahead. */
export function dayUpToToday({ today }: TeamScope, day: string | undefined, field: string) {
  if (day && day > today) throw invalidField(field, 'dateInFuture');
  return day ?? today;
}
