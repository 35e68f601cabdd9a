import * as z from 'zod';
import { accountEndpoint, teamEndpoint } from './endpoint';
import { id, nothing, secretToken, timestamp } from './fields';

const invite = z.object({ id, token: z.string(), url: z.string(), expiresAt: timestamp });

export const invitesContract = {
  create: teamEndpoint({
    summary: 'Make an invite link that works for 14 days',
    method: 'POST',
    path: '/invites',
    permission: 'admin',
    input: nothing,
    output: invite,
  }),
  join: accountEndpoint({
    summary: 'Join the team of an invite',
    method: 'POST',
    path: '/invites/:token/join',
    rateLimit: 'guess',
    input: z.object({ token: secretToken }),
    output: z.object({ teamId: id, memberId: id }),
    errors: ['inviteInvalid', 'teamFull'],
  }),
};
