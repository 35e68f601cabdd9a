import type { ParsedInputOf } from '@benchpot/domain/contract/endpoint';
import type { teamSettingsContract } from '@benchpot/domain/contract/teamSettings';
import type { Language } from '@benchpot/domain/i18n/languages';
import { inGroupsOfFour } from '@benchpot/domain/rules/creditorReference';
import { CURRENCIES } from '@benchpot/domain/rules/currencies';
import { lockTeam, withSystemRights } from '../../db/asSystem';
import type { AccountScope, MemberScope } from '../../db/scope';
import { invalidField } from '../../refusals';
import { moveEventsToTimeZone } from '../../services/calendar/events';
import { addMember } from '../../services/members';
import { logActivity } from '../../services/money/activity';
import { notify } from '../../services/notices/notify';
import { requireTimeZone } from '../../support/zones';
import { getRestrictions } from './restrictions';

type Contract = typeof teamSettingsContract;

/** Served by the backend because Hermes has neither `Intl.DisplayNames` nor `supportedValuesOf`. */
export function listOptions(language: Language) {
  const currencyNames = new Intl.DisplayNames(language, { type: 'currency' });
  return {
    currencies: CURRENCIES.map(code => ({ code, name: currencyNames.of(code) ?? code })),
    timeZones: Intl.supportedValuesOf('timeZone'),
  };
}

export function createTeam(scope: AccountScope, input: ParsedInputOf<Contract['create']>) {
  const { db, user, now } = scope;
  requireTimeZone(input.timeZone);
  return withSystemRights(scope, async () => {
    const team = await db
      .insertInto('teams')
      .values({ ...input, createdBy: user.id, createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    await addMember(await lockTeam(scope, team.id), {
      userId: user.id,
      name: user.displayName,
      avatarUrl: user.avatarUrl,
      role: 'admin',
    });
    return team;
  });
}

export async function updateSettings(
  scope: MemberScope,
  changes: ParsedInputOf<Contract['update']>,
) {
  const { db, team } = scope;
  const { currency = team.currency, timeZone = team.timeZone } = changes;
  requireTimeZone(timeZone);
  if (currency !== team.currency && (await getRestrictions(scope)).isCurrencyFixed) {
    throw invalidField('currency', 'currencyFixed');
  }
  await moveEventsToTimeZone(scope, timeZone);
  await db
    .updateTable('teams')
    .set({ ...changes, currency })
    .where('id', '=', team.id)
    .execute();
  return {};
}

export async function setBankDetails(
  scope: MemberScope,
  details: ParsedInputOf<Contract['setBankDetails']>,
) {
  const { db, team } = scope;
  if (details.iban === team.iban && details.accountHolder === team.accountHolder) return {};
  await db.updateTable('teams').set(details).where('id', '=', team.id).execute();

  const iban = details.iban && inGroupsOfFour(details.iban);
  await logActivity(scope, {
    action: 'bank_details_changed',
    subject: iban,
    note: details.accountHolder,
  });
  await notify(scope, {
    kind: iban ? 'bankDetailsChanged' : 'bankDetailsRemoved',
    to: 'admins',
    category: null,
    important: true,
    params: { iban: iban ?? '', holder: details.accountHolder ?? '' },
    path: 'settings/bank',
  });
  return {};
}
