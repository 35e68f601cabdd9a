import { toDay } from '@benchpot/domain/rules/days';
import type { QueryClient } from '@tanstack/react-query';
import { getReadOptions } from './readOptions';
import { listScreenReads, type ScreenRoute } from './screenReads';
import { startEndpoints } from './startEndpoints';

/** A failed request leaves its error in the cache, and the screen that reads it tries again. */
export function fetchScreenReads(client: QueryClient, teamId: string, routes: ScreenRoute[]) {
  const team = client.getQueryData(getReadOptions(startEndpoints.getTeam, {}, teamId).queryKey);
  // If the team's date turns out to differ from the device's, its screen makes another request.
  const today = team?.today ?? toDay(new Date());
  const reads = routes.flatMap(route => listScreenReads(route, today));
  return Promise.allSettled(reads.map(fetchRead => fetchRead(client, teamId)));
}
