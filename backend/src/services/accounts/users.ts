import type { Scope, VisitorScope } from '../../db/scope';

export const findUserByEmail = ({ db }: Scope, email: string) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

/** Creates an unconfirmed user in the request's language. Returns undefined if `email` is taken. */
export const insertUser = (
  { db, language, now }: VisitorScope,
  email: string,
  displayName: string,
) =>
  db
    .insertInto('users')
    .values({ email, displayName, language, createdAt: now })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();

export async function setConfirmedEmail({ db, now }: Scope, userId: string, email: string) {
  await db
    .updateTable('users')
    .set({ email, emailConfirmedAt: now })
    .where('id', '=', userId)
    .execute();
}
