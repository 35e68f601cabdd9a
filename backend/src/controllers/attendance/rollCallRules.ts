import type { attendanceContract, RollCallRules } from '@benchpot/domain/contract/attendance';
import type { ParsedInputOf } from '@benchpot/domain/contract/endpoint';
import { LANGUAGES } from '@benchpot/domain/i18n/languages';
import { OFFENCES, type Offence } from '@benchpot/domain/rules/attendance';
import { foldText } from '@benchpot/domain/rules/names';
import type { TeamScope } from '../../db/scope';
import { getTranslator } from '../../i18n/translate';
import { invalidField } from '../../refusals';

const listActiveFineRules = ({ db, team }: TeamScope) =>
  db
    .selectFrom('fineRules')
    .select(['id as ruleId', 'name', 'defaultAmountCents as amountCents'])
    .where('teamId', '=', team.id)
    .where('archived', '=', false)
    .orderBy('name')
    .execute();

const isDefaultRuleName = (offence: Offence, name: string) =>
  LANGUAGES.some(
    language =>
      foldText(getTranslator(language)(`feed.defaultRuleNames.${offence}`)) === foldText(name),
  );

/** Until the team chooses a rule for an offence, a rule with the default name applies. */
export async function listRollCallRules(scope: TeamScope): Promise<RollCallRules> {
  const fineRules = await listActiveFineRules(scope);
  const choices = await scope.db
    .selectFrom('rollCallRules')
    .select(['offence', 'ruleId'])
    .where('teamId', '=', scope.team.id)
    .execute();
  const items = OFFENCES.flatMap(offence => {
    const choice = choices.find(candidate => candidate.offence === offence);
    const rule = fineRules.find(({ ruleId, name }) =>
      choice ? ruleId === choice.ruleId : isDefaultRuleName(offence, name),
    );
    return rule ? { ...rule, offence } : [];
  });
  return { items, options: fineRules };
}

export async function setRollCallRule(
  scope: TeamScope,
  { offence, ruleId }: ParsedInputOf<typeof attendanceContract.setRollCallRule>,
) {
  const fineRules = await listActiveFineRules(scope);
  if (ruleId && !fineRules.some(rule => rule.ruleId === ruleId))
    throw invalidField('ruleId', 'rollCallRuleUnavailable');
  await scope.db
    .insertInto('rollCallRules')
    .values({ teamId: scope.team.id, offence, ruleId })
    .onConflict(onConflict => onConflict.columns(['teamId', 'offence']).doUpdateSet({ ruleId }))
    .execute();
  return {};
}
