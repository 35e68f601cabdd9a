import { sql } from 'kysely';
import type { TeamScope } from '../../db/scope';

/** The team's non-void fines. The literals match the predicate of `charges_counted_fines`. */
export const selectCountedFines = ({ db, team }: TeamScope) =>
  db
    .selectFrom('charges')
    .where('charges.teamId', '=', team.id)
    .where(sql<boolean>`charges.kind = 'fine' and charges.status <> 'void'`);
