import { hash, verify } from '@node-rs/argon2';
import type { AccountScope, Scope } from '../../db/scope';
import { invalidField } from '../../refusals';

// Keyboards differ in whether they send accented letters composed or decomposed.
const normalizePassword = (password: string) => password.normalize('NFKC');

/** The shared lock makes a password change wait for a concurrent sign-in, and then revoke it. */
async function findPasswordHash({ db }: Scope, email: string) {
  const row = await db
    .selectFrom('passwords')
    .innerJoin('users', 'id', 'userId')
    .select('hash')
    .where('email', '=', email)
    .forShare('passwords')
    .executeTakeFirst();
  return row?.hash;
}

/** Runs Argon2 once whether or not `email` has a password, so its duration reveals no account. */
export async function verifyPassword(scope: Scope, email: string, password: string) {
  const storedHash = await findPasswordHash(scope, email);
  if (storedHash) return verify(storedHash, normalizePassword(password));
  await hash(normalizePassword(password));
  return false;
}

/** Throws a `currentPassword` field error on a mismatch. An account without a password passes. */
export async function requireCurrentPassword({ db, user }: AccountScope, currentPassword = '') {
  const row = await db
    .selectFrom('passwords')
    .select('hash')
    .where('userId', '=', user.id)
    .forUpdate()
    .executeTakeFirst();
  if (row && !(await verify(row.hash, normalizePassword(currentPassword)))) {
    throw invalidField('currentPassword', 'currentPasswordWrong');
  }
}

/** Stores `password` as an Argon2id hash, the library's default algorithm. */
export async function setPassword({ db }: Scope, userId: string, password: string) {
  const passwordHash = await hash(normalizePassword(password));
  await db
    .insertInto('passwords')
    .values({ userId, hash: passwordHash })
    .onConflict(conflict => conflict.column('userId').doUpdateSet({ hash: passwordHash }))
    .execute();
}

/** Returns true if the user had a password. */
export async function removePassword({ db }: Scope, userId: string) {
  const result = await db.deleteFrom('passwords').where('userId', '=', userId).executeTakeFirst();
  return result.numDeletedRows > 0;
}
