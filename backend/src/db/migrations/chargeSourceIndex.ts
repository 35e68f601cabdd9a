// With source_id alone, the planner intersected this index with one over all of the team's charges.
export const chargeSourceIndex = `
  drop index charges_source_id_idx;
  create index on charges (team_id, source_id) where source_id is not null;
`;
