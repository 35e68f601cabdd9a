import * as z from 'zod';
import { ROLES } from '../rules/permissions';
import { teamEndpoint } from './endpoint';
import { created, day, id, listOf, MAX_MEMBERS, nothing, personName, problem } from './fields';

const memberFigures = z.object({ balanceCents: z.int(), creditCents: z.int() });
export type MemberFigures = z.infer<typeof memberFigures>;

const membership = memberFigures.extend({
  id,
  /** Null for a deleted account. */
  name: z.string().nullable(),
  role: z.enum(ROLES),
  joinedOn: day,
  /** Null while the member is active. */
  removedOn: day.nullable(),
  isAccountDeleted: z.boolean(),
});
export type Membership = z.infer<typeof membership>;

const mergePreview = z.object({
  source: memberFigures,
  target: memberFigures,
  merged: memberFigures,
  /** Round and contribution charges that both members have. The merge voids these. */
  duplicateCharges: z.array(
    z.object({
      id,
      reason: z.string(),
      chargedOn: day,
      amountCents: z.int(),
      paidCents: z.int(),
      /** A pending payment holds the charge, which blocks the merge. */
      isHeld: z.boolean(),
    }),
  ),
});
export type MergePreview = z.infer<typeof mergePreview>;

// The list is one text field in the form, so an invalid name is reported on the list as a whole.
const nameList = z
  .array(z.string().trim())
  .min(1, problem('namesMissing'))
  .max(MAX_MEMBERS, { abort: true })
  .refine(
    names => names.every(name => personName.safeParse(name).success),
    problem('namesInvalid'),
  );

const memberInput = z.object({ memberId: id });
const mergeInput = memberInput.extend({ targetMemberId: id });
const MERGE_ERRORS = ['memberHasAccount', 'memberUnavailable', 'mergeSameMember'] as const;

export const membersContract = {
  list: teamEndpoint({
    summary: 'Members with what they owe and get back; admins also get former members',
    method: 'GET',
    path: '/members',
    permission: 'member',
    input: nothing,
    output: listOf(membership),
  }),
  add: teamEndpoint({
    summary: 'Add a member who has no account',
    method: 'POST',
    path: '/members',
    permission: 'admin',
    input: z.object({ name: personName }),
    output: created,
    errors: ['teamFull'],
  }),
  addMany: teamEndpoint({
    summary: 'Add several members who have no account',
    method: 'POST',
    path: '/members/batch',
    permission: 'admin',
    input: z.object({ names: nameList }),
    output: listOf(created),
    errors: ['teamFull'],
  }),
  rename: teamEndpoint({
    summary: 'Rename a member who has no account',
    method: 'PATCH',
    path: '/members/:memberId',
    permission: 'admin',
    input: memberInput.extend({ name: personName }),
    output: nothing,
    errors: ['memberHasAccount'],
  }),
  setRole: teamEndpoint({
    summary: 'Promote or demote a member',
    method: 'PUT',
    path: '/members/:memberId/role',
    permission: 'admin',
    input: memberInput.extend({ role: z.enum(ROLES) }),
    output: nothing,
    errors: ['lastAdmin', 'adminNeedsAccount', 'memberUnavailable'],
  }),
  remove: teamEndpoint({
    summary: 'Remove a member; their charges stay',
    method: 'DELETE',
    path: '/members/:memberId',
    permission: 'admin',
    input: memberInput,
    output: nothing,
    errors: ['lastAdmin'],
  }),
  restore: teamEndpoint({
    summary: 'Bring a former member back',
    method: 'POST',
    path: '/members/:memberId/restore',
    permission: 'admin',
    input: memberInput,
    output: nothing,
    errors: ['teamFull', 'memberAccountDeleted'],
  }),
  leave: teamEndpoint({
    summary: 'Leave the team',
    method: 'POST',
    path: '/leave',
    permission: 'member',
    input: nothing,
    output: nothing,
    errors: ['lastAdmin'],
  }),
  previewMerge: teamEndpoint({
    summary: 'What merging a member without an account into another member would change',
    method: 'GET',
    path: '/members/:memberId/merge',
    permission: 'admin',
    input: mergeInput,
    output: mergePreview,
    errors: MERGE_ERRORS,
  }),
  merge: teamEndpoint({
    summary: 'Merge a member without an account into another member',
    method: 'POST',
    path: '/members/:memberId/merge',
    permission: 'admin',
    input: mergeInput,
    output: nothing,
    errors: [...MERGE_ERRORS, 'chargeHeldByLink', 'chargeHeldByTransfer'],
  }),
};
