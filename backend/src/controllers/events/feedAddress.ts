import type { MemberScope } from '../../db/scope';
import { newToken } from '../../support/tokens';

const buildFeedUrl = ({ world }: MemberScope, token: string) =>
  `${world.settings.PUBLIC_URL}/api/calendar-feeds/${token}.ics`;

export async function getFeedAddress(scope: MemberScope) {
  const feed = await scope.db
    .selectFrom('calendarFeeds')
    .select('token')
    .where('userId', '=', scope.user.id)
    .where('teamId', '=', scope.team.id)
    .executeTakeFirst();
  return { url: feed ? buildFeedUrl(scope, feed.token) : null };
}

export async function createFeedAddress(scope: MemberScope) {
  const token = newToken();
  await scope.db
    .insertInto('calendarFeeds')
    .values({ userId: scope.user.id, teamId: scope.team.id, token })
    .onConflict(onConflict => onConflict.columns(['userId', 'teamId']).doUpdateSet({ token }))
    .execute();
  return { url: buildFeedUrl(scope, token) };
}

export async function revokeFeedAddress({ db, user, team }: MemberScope) {
  await db
    .deleteFrom('calendarFeeds')
    .where('userId', '=', user.id)
    .where('teamId', '=', team.id)
    .execute();
  return {};
}
