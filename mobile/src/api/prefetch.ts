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

/** The Kitty mounts only once the team has loaded; requesting both at once saves a round trip. */
export function prefetchTeam(client: QueryClient, teamId: string) {
  for (const endpoint of TEAM_READS)
    void client.prefetchQuery(getReadOptions(endpoint, {}, teamId));
}

/** Requests the data of the start screen that `path` opens, or opens a screen on top of. */
export function prefetchStartScreen(client: QueryClient, path: string) {
  const teamId = /^\/teams\/([\w-]+)/.exec(path)?.[1];
  if (teamId) prefetchTeam(client, teamId);
  else void client.prefetchQuery(getReadOptions(startEndpoints.listTeams, {}, undefined));
}
