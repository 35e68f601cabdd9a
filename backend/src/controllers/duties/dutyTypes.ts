import { dutiesContract } from '@benchpot/domain/contract/duties';
import { foldText } from '@benchpot/domain/rules/names';
import type { DutyTypeRow } from '../../db/tables/duties';
import { conflict, found, invalidField } from '../../refusals';
import { handle } from '../handler';
import { selectDutyTypes } from './queries';

const MAX_DUTY_TYPES = 40;

function requireUniqueName(name: string, otherTypes: readonly DutyTypeRow[]) {
  const duplicate = otherTypes.find(dutyType => foldText(dutyType.name) === foldText(name));
  if (!duplicate) return;
  throw invalidField('name', duplicate.archived ? 'dutyNameArchived' : 'dutyNameTaken');
}

export const dutyTypeHandlers = [
  handle(dutiesContract.listTypes, async scope => ({
    items: await selectDutyTypes(scope).execute(),
  })),

  handle(dutiesContract.createType, async (scope, input) => {
    const dutyTypes = await selectDutyTypes(scope).execute();
    requireUniqueName(input.name, dutyTypes);
    if (dutyTypes.length >= MAX_DUTY_TYPES) {
      throw conflict('tooManyDutyTypes', { max: MAX_DUTY_TYPES });
    }
    return scope.db
      .insertInto('dutyTypes')
      .values({ ...input, teamId: scope.team.id })
      .returning('id')
      .executeTakeFirstOrThrow();
  }),

  handle(dutiesContract.updateType, async (scope, { dutyTypeId, ...changes }) => {
    const dutyTypes = await selectDutyTypes(scope).execute();
    const dutyType = found(dutyTypes.find(({ id }) => id === dutyTypeId));
    const otherTypes = dutyTypes.filter(({ id }) => id !== dutyTypeId);
    const name = changes.name ?? dutyType.name;
    requireUniqueName(name, otherTypes);
    await scope.db
      .updateTable('dutyTypes')
      .set({ ...changes, name })
      .where('id', '=', dutyTypeId)
      .execute();
    return {};
  }),
];
