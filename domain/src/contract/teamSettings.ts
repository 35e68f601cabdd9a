import * as z from 'zod';
import { isCurrency } from '../rules/currencies';
import { toSeasonStartDate } from '../rules/teams';
import { bankDetails, holderGoesWithIban } from './bankDetails';
import { accountEndpoint, teamEndpoint } from './endpoint';
import { created, day, nothing, problem, text } from './fields';

// Excludes offsets and abbreviations, which Intl and PostgreSQL interpret differently.
const TIME_ZONE_NAME = /^(?:UTC|GMT|[A-Za-z]+(?:\/[\w+-]+)+)$/;

const identity = {
  name: text(40, 2),
  sport: text(40),
  currency: z.string().toUpperCase().refine(isCurrency, problem('currencyUnknown')),
  timeZone: text(64).regex(TIME_ZONE_NAME, problem('timeZoneUnknown')),
};

/** `MM-DD` */
const seasonStart = z
  .string()
  .refine(value => day.safeParse(toSeasonStartDate(value)).success, problem('dateInvalid'));

export const teamSettingsContract = {
  listOptions: accountEndpoint({
    summary: 'The currencies and time zones that a team can use',
    method: 'GET',
    path: '/team-options',
    input: nothing,
    output: z.object({
      currencies: z.array(z.object({ code: z.string(), name: z.string() })),
      timeZones: z.array(z.string()),
    }),
  }),
  create: accountEndpoint({
    summary: 'Create a team and become its first admin',
    method: 'POST',
    path: '/teams',
    input: z.object({ ...identity, ...bankDetails }).refine(...holderGoesWithIban),
    output: created,
    errors: ['timeZoneUnknown'],
  }),
  getRestrictions: teamEndpoint({
    summary: 'What currently prevents changing the currency or deleting the team',
    method: 'GET',
    path: '/settings/restrictions',
    permission: 'admin',
    input: nothing,
    output: z.object({ isCurrencyFixed: z.boolean(), hasPendingPayments: z.boolean() }),
  }),
  update: teamEndpoint({
    summary: 'Change the given settings and keep the others',
    method: 'PATCH',
    path: '/settings',
    permission: 'admin',
    input: z
      .object({
        ...identity,
        seasonStart,
        membersMayFine: z.boolean(),
        membersMayAddReceipts: z.boolean(),
      })
      .partial(),
    output: nothing,
    errors: ['timeZoneUnknown', 'currencyFixed'],
  }),
  setBankDetails: teamEndpoint({
    summary: 'Set or remove the bank account for transfers, and notify the other admins',
    method: 'PUT',
    path: '/settings/bank',
    permission: 'admin',
    input: z.object(bankDetails).refine(...holderGoesWithIban),
    output: nothing,
  }),
  delete: teamEndpoint({
    summary: 'Delete the team, confirmed by its name. It can be restored for 30 days',
    method: 'POST',
    path: '/delete',
    permission: 'admin',
    input: z.object({ name: text(80) }),
    output: nothing,
    errors: ['teamNameMismatch', 'teamHasPendingPayments'],
  }),
};
