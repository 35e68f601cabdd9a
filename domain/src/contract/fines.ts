import * as z from 'zod';
import { teamEndpoint } from './endpoint';
import { amountCents, id, memberIds, optionalText, text } from './fields';

export const finesContract = {
  give: teamEndpoint({
    summary: 'Fine one or more members',
    method: 'POST',
    path: '/fines',
    permission: 'giveFines',
    input: z.object({ memberIds, reason: text(80), amountCents, note: optionalText(280) }),
    output: z.object({ chargeIds: z.array(id) }),
    errors: ['cannotFineYourself', 'memberUnavailable', 'amountTooLarge'],
  }),
};
