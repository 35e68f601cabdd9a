import { chargesContract } from '@benchpot/domain/contract/charges';
import { dutiesContract } from '@benchpot/domain/contract/duties';
import type { Endpoint } from '@benchpot/domain/contract/endpoint';
import { eventsContract } from '@benchpot/domain/contract/events';
import { finesContract } from '@benchpot/domain/contract/fines';
import { receiptsContract } from '@benchpot/domain/contract/receipts';
import { roundsContract } from '@benchpot/domain/contract/rounds';
import { monthOf } from '@benchpot/domain/rules/days';
import type { QueryClient } from '@tanstack/react-query';
import type { Sent } from './client';
import { getPagedReadOptions, getReadOptions } from './readOptions';

// A cached response of any age will do: the screen that shows it refetches it.
const staleTime = 'static';

/** Requests what the other tabs first show, unless it is cached. A screen retries a failed request. */
export function prefetchTabs(client: QueryClient, teamId: string, today: string) {
  const fetchRead = <E extends Endpoint>(endpoint: E, input: Sent<E>) =>
    client.query({ ...getReadOptions(endpoint, input, teamId), staleTime });
  const fetchFirstPage = <E extends Endpoint>(endpoint: E, input: Sent<E>) =>
    client.infiniteQuery({ ...getPagedReadOptions(endpoint, input, teamId), staleTime });

  return Promise.allSettled([
    fetchFirstPage(chargesContract.list, { kind: 'fine' }),
    fetchRead(finesContract.getCounts, {}),
    fetchRead(finesContract.listRules, {}),
    fetchFirstPage(roundsContract.list, { status: 'open' }),
    fetchFirstPage(receiptsContract.list, {}),
    fetchRead(eventsContract.list, monthOf(today)),
    fetchRead(dutiesContract.listTypes, {}),
  ]);
}
