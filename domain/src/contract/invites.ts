import * as z from 'zod';
import { accountEndpoint, publicEndpoint, teamEndpoint } from './endpoint';
import { id, listOf, nothing, secretToken, timestamp } from './fields';

const invite = z.object({
  id,
  token: z.string(),
  url: z.string(),
  /** Set on a personal invite. */
  memberId: id.nullable(),
  expiresAt: timestamp,
});
export type Invite = z.infer<typeof invite>;

const invitePreview = z.object({
  team: z.object({ id, name: z.string(), sport: z.string(), memberCount: z.int() }),
  /** The member whose history a personal invite hands over. */
  memberName: z.string().nullable(),
  isMember: z.boolean(),
});
export type InvitePreview = z.infer<typeof invitePreview>;

const tokenInput = z.object({ token: secretToken });

export const invitesContract = {
  list: teamEndpoint({
    summary: 'Invites that are neither expired nor revoked, newest first',
    method: 'GET',
    path: '/invites',
    permission: 'admin',
    input: nothing,
    output: listOf(invite),
  }),
  create: teamEndpoint({
    summary: 'Create an invite link for 14 days; with memberId, a personal one that works once',
    method: 'POST',
    path: '/invites',
    permission: 'admin',
    input: z.object({ memberId: id.optional() }),
    output: invite,
    errors: ['memberUnavailable', 'memberHasAccount'],
  }),
  revoke: teamEndpoint({
    summary: 'Revoke an invite',
    method: 'DELETE',
    path: '/invites/:inviteId',
    permission: 'admin',
    input: z.object({ inviteId: id }),
    output: nothing,
  }),
  previewAsVisitor: publicEndpoint({
    summary: 'The team of an invite',
    method: 'GET',
    path: '/invites/:token',
    input: tokenInput,
    output: invitePreview,
    errors: ['inviteInvalid'],
  }),
  previewAsUser: accountEndpoint({
    summary: 'The team of an invite, and whether I am already a member',
    method: 'GET',
    path: '/invites/:token/join',
    input: tokenInput,
    output: invitePreview,
    errors: ['inviteInvalid'],
  }),
  join: accountEndpoint({
    summary: 'Join the team of an invite; has no effect for an active member',
    method: 'POST',
    path: '/invites/:token/join',
    rateLimit: 'guess',
    input: tokenInput,
    output: z.object({ teamId: id, memberId: id }),
    errors: ['inviteInvalid', 'teamFull', 'chargeHeldByLink', 'chargeHeldByTransfer'],
  }),
};
