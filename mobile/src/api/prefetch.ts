import type { QueryClient } from '@tanstack/react-query';
import { getReadOptions } from './readOptions';
import { startEndpoints } from './startEndpoints';

const TEAM_READS = [
  startEndpoints.getTeam,
  startEndpoints.getKitty,
  startEndpoints.listGoals,
  startEndpoints.listPendingPayments,
  startEndpoints.getUnreadCount,
];

type StartEndpoint = (typeof TEAM_READS)[number] | typeof startEndpoints.listTeams;

/** A failed request leaves its error in the cache, for the screen that reads it. */
function prefetchReads(client: QueryClient, endpoints: StartEndpoint[], teamId?: string) {
  void Promise.allSettled(
    endpoints.map(endpoint => client.query(getReadOptions(endpoint, {}, teamId))),
  );
}

/** The Kitty mounts only once the team has loaded; requesting both at once saves a round trip. */
export const prefetchTeam = (client: QueryClient, teamId: string) =>
  prefetchReads(client, TEAM_READS, teamId);

/**
 * Requests the data of the start screen that `path` opens, or opens a screen on top of. This runs
 * before React Navigation has downloaded, so it cannot use the linking configuration.
 */
export function prefetchStartScreen(client: QueryClient, path: string) {
  const teamId = /^\/teams\/([\w-]+)/.exec(path)?.[1];
  if (teamId) prefetchTeam(client, teamId);
  else prefetchReads(client, [startEndpoints.listTeams]);
}
