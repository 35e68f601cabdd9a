import type { FineRule } from '@benchpot/domain/contract/fines';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFineRules, useUpdateFineRule } from '../../../api/fines';
import { showSuccess } from '../../../feedback/toasts';
import { useMoney } from '../../../i18n/formats';
import { useNavigator } from '../../../navigation/hooks';
import { useTeam } from '../../../stores/team';
import { Button } from '../../ui/Button';
import { Hint } from '../../ui/Callout';
import { Empty } from '../../ui/Empty';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Section } from '../../ui/Section';
import { EditRuleSheet } from './RuleSheets';

function ActiveRules({ rules }: { rules: FineRule[] }) {
  const { t } = useTranslation();
  const { isAdmin, membersMayFine } = useTeam();
  const navigator = useNavigator();
  const formatMoney = useMoney();
  const [editedRule, setEditedRule] = useState<FineRule>();
  const openStarterRules = () => navigator.navigate('StarterRules');

  if (rules.length === 0) {
    return (
      <Empty
        icon={ScrollText}
        colour="orange"
        title={t('fines.rules.emptyTitle')}
        message={t(isAdmin ? 'fines.rules.emptyForAdmin' : 'fines.rules.emptyForMember')}
        action={isAdmin && { label: t('fines.starter.open'), onPress: openStarterRules }}
      />
    );
  }
  return (
    <Section
      title={t('fines.rules.title', { count: rules.length })}
      action={isAdmin && { label: t('fines.starter.title'), onPress: openStarterRules }}
    >
      <RowGroup>
        {rules.map(rule => (
          <ListRow
            key={rule.id}
            title={rule.name}
            detail={
              rule.useCount > 0
                ? t('fines.rules.used', { count: rule.useCount })
                : t('fines.rules.unused')
            }
            amount={formatMoney(rule.defaultAmountCents)}
            chevron={isAdmin}
            onPress={isAdmin ? () => setEditedRule(rule) : undefined}
          />
        ))}
      </RowGroup>
      <Hint>{t(membersMayFine ? 'fines.rules.everyoneFines' : 'fines.rules.adminsFine')}</Hint>
      {editedRule && <EditRuleSheet rule={editedRule} onClose={() => setEditedRule(undefined)} />}
    </Section>
  );
}

function ArchivedRuleRow({ rule: { id, name, defaultAmountCents } }: { rule: FineRule }) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const updateRule = useUpdateFineRule();
  const restoreRule = () =>
    updateRule.send({ ruleId: id, archived: false }, () => showSuccess(t('fines.rules.restored')));
  return (
    <ListRow
      title={name}
      detail={formatMoney(defaultAmountCents)}
      controls={
        <Button
          compact
          look="plain"
          label={t('fines.rules.restore')}
          spokenLabel={t('fines.rules.restoreNamed', { name })}
          busy={updateRule.isPending}
          onPress={restoreRule}
        />
      }
    />
  );
}

function ArchivedRules({ rules }: { rules: FineRule[] }) {
  const { t } = useTranslation();
  if (rules.length === 0) return null;
  return (
    <Section title={t('fines.rules.archivedTitle')}>
      <RowGroup>
        {rules.map(rule => (
          <ArchivedRuleRow key={rule.id} rule={rule} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function RuleList() {
  const { isAdmin } = useTeam();
  const rules = useFineRules();
  return (
    <Loaded read={rules}>
      {({ items }) => (
        <>
          <ActiveRules rules={items.filter(rule => !rule.archived)} />
          {isAdmin && <ArchivedRules rules={items.filter(rule => rule.archived)} />}
        </>
      )}
    </Loaded>
  );
}
