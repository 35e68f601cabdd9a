import type { Player } from '@benchpot/dev/apiClient';
import type { Endpoint, InputOf } from '@benchpot/domain/contract/endpoint';

/** Follows `nextCursor` to the last page of `endpoint`, and returns the items of all pages. */
export async function listAllItems<E extends Endpoint>(
  player: Player,
  endpoint: E,
  input: InputOf<E>,
) {
  const items = [];
  let cursor: string | undefined;
  do {
    const page = await player.call(endpoint, { ...input, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
