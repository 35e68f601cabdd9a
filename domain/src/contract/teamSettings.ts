import * as z from 'zod';
import { isCurrency } from '../rules/currencies';
import { bankDetails, holderGoesWithIban } from './bankDetails';
import { accountEndpoint } from './endpoint';
import { created, problem, text } from './fields';

const identity = {
  name: text(40, 2),
  sport: text(40),
  currency: z.string().toUpperCase().refine(isCurrency, problem('currencyUnknown')),
  timeZone: text(64),
};

export const teamSettingsContract = {
  create: accountEndpoint({
    summary: 'Create a team and become its first admin',
    method: 'POST',
    path: '/teams',
    input: z.object({ ...identity, ...bankDetails }).refine(...holderGoesWithIban),
    output: created,
    errors: ['timeZoneUnknown'],
  }),
};
