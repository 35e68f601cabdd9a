import { finesContract, type FineRule } from '@benchpot/domain/contract/fines';
import { MAX_FINE_RULES } from '@benchpot/domain/rules/fines';
import { foldText } from '@benchpot/domain/rules/names';
import { sql } from 'kysely';
import { sumOrZero } from '../../db/expressions';
import type { TeamScope } from '../../db/scope';
import { conflict, found, invalidField } from '../../refusals';
import { selectCountedFines } from '../../services/fineStatistics';
import { requireWithinLimit } from '../../services/money/lines';
import { handle } from '../handler';

type RuleFields = Pick<FineRule, 'name' | 'defaultAmountCents'>;

const selectRules = ({ db, team }: TeamScope) =>
  db
    .selectFrom('fineRules')
    .select(['id', 'name', 'defaultAmountCents', 'archived'])
    .where('teamId', '=', team.id);

function validateRule(scope: TeamScope, rule: RuleFields, otherRules: readonly RuleFields[]) {
  requireWithinLimit(scope, rule.defaultAmountCents, 'defaultAmountCents');
  const foldedName = foldText(rule.name);
  const duplicate = otherRules.find(other => foldText(other.name) === foldedName);
  if (duplicate) throw invalidField('name', 'fineRuleNameTaken', { name: duplicate.name });
}

async function insertRules(scope: TeamScope, newRules: readonly RuleFields[]) {
  const rules: RuleFields[] = await selectRules(scope).execute();
  if (rules.length + newRules.length > MAX_FINE_RULES) {
    throw conflict('tooManyFineRules', { max: MAX_FINE_RULES });
  }
  for (const rule of newRules) {
    validateRule(scope, rule, rules);
    rules.push(rule);
  }
  return scope.db
    .insertInto('fineRules')
    .values(newRules.map(rule => ({ ...rule, teamId: scope.team.id })))
    .returning('id')
    .execute();
}

export const listRules = handle(finesContract.listRules, async scope => {
  const usage = selectCountedFines(scope)
    .select(['sourceId', sumOrZero('times').as('times')])
    .groupBy('sourceId');
  const items = await selectRules(scope)
    .leftJoin(usage.as('usage'), 'usage.sourceId', 'fineRules.id')
    .select(sql<number>`coalesce(usage.times, 0)`.as('useCount'))
    .orderBy('useCount', 'desc')
    .orderBy('seq')
    .execute();
  return { items };
});

export const addRule = handle(finesContract.addRule, async (scope, rule) => {
  const [insertedRule] = await insertRules(scope, [rule]);
  return found(insertedRule);
});

export const addRules = handle(finesContract.addRules, async (scope, { rules }) => ({
  items: await insertRules(scope, rules),
}));

export const updateRule = handle(
  finesContract.updateRule,
  async (scope, { ruleId, ...changes }) => {
    const rules = await selectRules(scope).execute();
    const { id, ...current } = found(rules.find(rule => rule.id === ruleId));
    const updated = { ...current, ...changes };
    const otherRules = rules.filter(rule => rule.id !== id);
    validateRule(scope, updated, otherRules);
    await scope.db.updateTable('fineRules').set(updated).where('id', '=', id).execute();
    return {};
  },
);
