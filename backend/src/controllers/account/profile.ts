import type { accountContract } from '@benchpot/domain/contract/account';
import type { ParsedInputOf } from '@benchpot/domain/contract/endpoint';
import { randomUUID } from 'node:crypto';
import { withSystemRights } from '../../db/asSystem';
import type { AccountScope } from '../../db/scope';
import { findPendingEmail } from '../../services/accounts/emailConfirmations';
import { normalisePicture } from '../../services/pictures';
import { AfterCommit, type InTransaction, type UploadedFile } from '../handler';
import { lockMemberships } from './memberships';

const AVATAR_SIDE_PIXELS = 320;

/** Teammates cannot read `users`, so each member row holds a copy of the name and picture. */
const updateMemberRows = (
  scope: AccountScope,
  values: { name: string } | { avatarUrl: string | null },
) =>
  withSystemRights(scope, async () => {
    await lockMemberships(scope);
    await scope.db.updateTable('members').set(values).where('userId', '=', scope.user.id).execute();
  });

export async function getAccount(scope: AccountScope) {
  const { db, user } = scope;
  const password = await db
    .selectFrom('passwords')
    .select('userId')
    .where('userId', '=', user.id)
    .executeTakeFirst();
  return {
    ...user,
    isEmailConfirmed: user.emailConfirmedAt !== null,
    pendingEmail: await findPendingEmail(scope, user),
    hasPassword: password !== undefined,
  };
}

export async function updateAccount(
  scope: AccountScope,
  { displayName, language }: ParsedInputOf<typeof accountContract.update>,
) {
  const { db, user } = scope;
  if (!displayName && !language) return {};
  if (displayName) await updateMemberRows(scope, { name: displayName });
  await db.updateTable('users').set({ displayName, language }).where('id', '=', user.id).execute();
  return {};
}

/** Updating `users` first locks that row, which serializes concurrent uploads. */
async function replaceAvatar(scope: AccountScope, avatar: { id: string; jpeg: Buffer } | null) {
  const { db, user } = scope;
  const avatarUrl = avatar && `/api/avatars/${avatar.id}`;
  await updateMemberRows(scope, { avatarUrl });
  await db.updateTable('users').set({ avatarUrl }).where('id', '=', user.id).execute();
  await db.deleteFrom('avatars').where('userId', '=', user.id).execute();
  if (avatar) {
    await db
      .insertInto('avatars')
      .values({ ...avatar, userId: user.id })
      .execute();
  }
  return {};
}

/** Converts after the commit, so that no database connection is held meanwhile. */
export const setPicture = (file: UploadedFile) =>
  new AfterCommit(async (inTransaction: InTransaction<AccountScope>) => {
    const jpeg = await normalisePicture(file.bytes, AVATAR_SIDE_PIXELS, 'cover');
    return inTransaction(scope => replaceAvatar(scope, { id: randomUUID(), jpeg }));
  });

export const removePicture = (scope: AccountScope) => replaceAvatar(scope, null);
