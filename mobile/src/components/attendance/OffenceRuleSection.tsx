import type { RollCallRules } from '@benchpot/domain/contract/attendance';
import type { Offence } from '@benchpot/domain/rules/attendance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetRollCallRule } from '../../api/attendance';
import { useMoney } from '../../i18n/formats';
import { Select } from '../form/SelectField';
import { Section } from '../ui/Section';

interface Props {
  offence: Offence;
  rules: RollCallRules;
  children?: ReactNode;
}

export const findRule = (rules: RollCallRules, offence: Offence) =>
  rules.items.find(rule => rule.offence === offence);

/** Names a roll-call case and lets an admin choose its fine rule, which is saved immediately. */
export function OffenceRuleSection({ offence, rules, children }: Props) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const setRule = useSetRollCallRule();
  const title = t(`attendance.offences.${offence}`);
  return (
    <Section title={title}>
      <Select
        label={t('attendance.rules.ruleFor', { offence: title })}
        value={findRule(rules, offence)?.ruleId ?? null}
        options={[
          { value: null, label: t('attendance.rules.noFine') },
          ...rules.options.map(({ ruleId, name, amountCents }) => ({
            value: ruleId,
            label: `${name} · ${formatMoney(amountCents)}`,
          })),
        ]}
        onChange={ruleId => setRule.send({ offence, ruleId })}
      />
      {children}
    </Section>
  );
}
