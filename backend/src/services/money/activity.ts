import type { Insertable } from 'kysely';
import { inBatches } from '../../db/expressions';
import { executePipelined } from '../../db/pipelining';
import type { TeamScope } from '../../db/scope';
import type { MoneyTables } from '../../db/tables/money';
import { stampOf } from './lines';

type Activity = Omit<Insertable<MoneyTables['activities']>, keyof ReturnType<typeof stampOf>>;

/** Adds to the list of who did what to the money. */
export async function logActivity(scope: TeamScope, activities: Activity | Activity[]) {
  for (const batch of inBatches([activities].flat())) {
    const insert = scope.db
      .insertInto('activities')
      .values(batch.map(activity => ({ ...activity, ...stampOf(scope) })));
    await executePipelined(scope.db, insert.compile());
  }
}
