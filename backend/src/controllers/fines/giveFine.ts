import { finesContract } from '@benchpot/domain/contract/fines';
import type { TeamScope } from '../../db/scope';
import { invalidField } from '../../refusals';
import { giveFines } from '../../services/fines';
import { handle } from '../handler';

async function requireEvent({ db, team }: TeamScope, eventId: string) {
  const event = await db
    .selectFrom('events')
    .select('id')
    .where('teamId', '=', team.id)
    .where('id', '=', eventId)
    .executeTakeFirst();
  if (!event) throw invalidField('eventId', 'fineEventUnavailable');
}

export const giveFine = handle(finesContract.give, async (scope, fine) => {
  if (fine.eventId) await requireEvent(scope, fine.eventId);
  const charges = await giveFines(scope, fine);
  return { chargeIds: charges.map(charge => charge.id) };
});
