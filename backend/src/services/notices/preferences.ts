import {
  DEFAULT_PREFERENCES,
  NOTICE_CATEGORIES,
  type Preferences,
} from '@benchpot/domain/rules/notices';
import type { Scope } from '../../db/scope';

interface PreferenceOwner {
  teamId: string;
  userId: string;
}

export async function getPreferences(
  { db }: Scope,
  { teamId, userId }: PreferenceOwner,
): Promise<Preferences> {
  const preferences = await db
    .selectFrom('notificationPreferences')
    .select([...NOTICE_CATEGORIES, 'otherMail'])
    .where('userId', '=', userId)
    .where('teamId', '=', teamId)
    .executeTakeFirst();
  return preferences ?? DEFAULT_PREFERENCES;
}

export async function updatePreferences(
  { db }: Scope,
  { teamId, userId }: PreferenceOwner,
  changes: Partial<Preferences>,
) {
  const row = { ...changes, teamId, userId };
  await db
    .insertInto('notificationPreferences')
    .values(row)
    .onConflict(conflict => conflict.columns(['userId', 'teamId']).doUpdateSet(row))
    .execute();
}
