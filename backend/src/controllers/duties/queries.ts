import type { DutyKey } from '@benchpot/domain/contract/duties';
import type { TeamScope } from '../../db/scope';
import { found, invalidField } from '../../refusals';
import { findEvent } from '../../services/calendar/events';

export const selectDutyTypes = ({ db, team }: TeamScope) =>
  db.selectFrom('dutyTypes').selectAll().where('teamId', '=', team.id).orderBy('seq');

/** Without `dutyTypeId`, finds the first duty type that is not archived. */
export const findDutyType = async (scope: TeamScope, dutyTypeId: string | undefined) =>
  found(
    await selectDutyTypes(scope)
      .where(eb => (dutyTypeId ? eb('id', '=', dutyTypeId) : eb('archived', '=', false)))
      .executeTakeFirst(),
  );

/** Resolves `key`. `otherAssignments` are those of other duty types at the same event or date. */
export async function findDuty(scope: TeamScope, key: Partial<DutyKey>) {
  const dutyType = await findDutyType(scope, key.dutyTypeId);
  const event = key.eventId ? await findEvent(scope, key.eventId) : null;
  const date = event?.startsOn ?? key.date;
  if (!date) throw invalidField('date', 'dutyDateMissing');

  const rows = await scope.db
    .selectFrom('dutyAssignments')
    .select(['id', 'dutyTypeId', 'memberId'])
    .where('teamId', '=', scope.team.id)
    .where(eb => (event ? eb('eventId', '=', event.id) : eb('scheduledOn', '=', date)))
    .orderBy('seq')
    .execute();
  return {
    dutyType,
    event,
    date,
    assignments: rows.filter(row => row.dutyTypeId === dutyType.id),
    otherAssignments: rows.filter(row => row.dutyTypeId !== dutyType.id),
  };
}

export const getMemberIds = (rows: readonly { memberId: string }[]) =>
  rows.map(row => row.memberId);
