import * as z from 'zod';
import { teamEndpoint } from './endpoint';
import { created, personName } from './fields';

export const membersContract = {
  add: teamEndpoint({
    summary: 'Add a member who has no account',
    method: 'POST',
    path: '/members',
    permission: 'admin',
    input: z.object({ name: personName }),
    output: created,
    errors: ['teamFull'],
  }),
};
