import { amountLimit } from '@benchpot/domain/rules/currencies';
import { mayFine } from '@benchpot/domain/rules/permissions';
import type { MemberScope } from '../db/scope';
import { forbidden, invalidField } from '../refusals';
import { requireActiveMembers } from './members';
import { createCharges } from './money/charges';
import { dayUpToToday } from './money/lines';
import { notify, type Notice } from './notices/notify';

/** Needs `ruleId`, or both `reason` and `amountCents`. */
export interface NewFine {
  memberIds: readonly string[];
  ruleId?: string | null;
  reason?: string | null;
  /** Per occurrence. Defaults to the rule's amount. */
  amountCents?: number;
  times?: number;
  note?: string | null;
  /** Defaults to today, and cannot be later. */
  chargedOn?: string;
  /** The caller checks that the event belongs to the team. */
  eventId?: string | null;
}

async function requireActiveRule({ db, team }: MemberScope, ruleId: string) {
  const rule = await db
    .selectFrom('fineRules')
    .select(['id', 'name', 'defaultAmountCents'])
    .where('teamId', '=', team.id)
    .where('id', '=', ruleId)
    .where('archived', '=', false)
    .executeTakeFirst();
  if (!rule) throw invalidField('ruleId', 'fineRuleUnavailable');
  return rule;
}

/** The error states the limit per occurrence, because that is what the amount field holds. */
function requireUnitWithinLimit(
  { team: { currency } }: MemberScope,
  unitCents: number,
  times: number,
) {
  const limit = Math.floor(amountLimit(currency) / times);
  if (unitCents > limit) throw invalidField('amountCents', 'amountTooLarge', { limit, currency });
}

/** Creates one charge per member, notifies them, and returns the charges. */
export async function giveFines(scope: MemberScope, fine: NewFine) {
  const { memberIds, times = 1, note, eventId } = fine;
  if (!memberIds.every(memberId => mayFine(scope, memberId))) throw forbidden('cannotFineYourself');
  const chargedOn = dayUpToToday(scope, fine.chargedOn, 'chargedOn');
  const members = await requireActiveMembers(scope, memberIds);

  const rule = fine.ruleId ? await requireActiveRule(scope, fine.ruleId) : undefined;
  const reason = rule?.name ?? fine.reason;
  const unitCents = fine.amountCents ?? rule?.defaultAmountCents;
  if (!reason || !unitCents) throw new TypeError('A fine needs ruleId, or reason and amountCents.');
  requireUnitWithinLimit(scope, unitCents, times);
  const amountCents = unitCents * times;

  const details = { sourceId: rule?.id, reason, amountCents, times, note, chargedOn, eventId };
  const charges = await createCharges(
    scope,
    memberIds.map(memberId => ({ ...details, memberId, kind: 'fine' })),
  );

  // With no recipient, `notify` makes no query.
  const recipientIds = new Set(members.filter(member => member.userId).map(member => member.id));
  const notices = charges
    .filter(charge => recipientIds.has(charge.memberId))
    .map((charge): Notice => ({
      kind: 'fineGiven',
      category: 'fines',
      to: [charge.memberId],
      params: { amount: amountCents, reason, count: times },
      path: `charges/${charge.id}`,
    }));
  await notify(scope, ...notices);
  return charges;
}
