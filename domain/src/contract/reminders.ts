import * as z from 'zod';
import { teamEndpoint } from './endpoint';
import { id, memberIds } from './fields';

export const remindersContract = {
  send: teamEndpoint({
    summary: 'Remind members of their open charges, at most once a day each',
    method: 'POST',
    path: '/reminders',
    permission: 'admin',
    input: z.object({ memberIds }),
    output: z.object({ remindedMemberIds: z.array(id) }),
    errors: ['memberUnavailable', 'reminderNeedsAccount', 'nothingToRemind', 'alreadyReminded'],
  }),
};
