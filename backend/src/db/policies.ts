export const REQUEST_ROLE = 'benchpot_request';

// The sub-select makes PostgreSQL call each function once per query instead of once per row.
// With `team_id = any(…)`, the planner would multiply the policy's selectivity by that of the query's
// own team filter, and expect one row. `array_position` uses no index, so queries need that filter.
export const IN_MY_TEAMS = 'array_position((select my_team_ids()), team_id) is not null';
export const IN_TEAMS_I_RUN = 'array_position((select my_admin_team_ids()), team_id) is not null';
export const IS_MINE = 'user_id = (select my_user_id())';

/** Row-level security for a table that requests may use: which rows, and which verbs. */
export const openTo = (table: string, rows: string, verbs = 'select, insert, update, delete') => `
  alter table ${table} enable row level security;
  create policy reach on ${table} to ${REQUEST_ROLE} using (${rows});
  grant ${verbs} on ${table} to ${REQUEST_ROLE};`;

/** Row-level security for a table that only the system uses. */
export const closed = (table: string) => `alter table ${table} enable row level security;`;

export const TEAM_ID = 'team_id uuid not null references teams on delete cascade';

/** A foreign key that cannot point into another team. */
export const sameTeam = (column: string, table: string) =>
  `foreign key (team_id, ${column}) references ${table} (team_id, id)`;
