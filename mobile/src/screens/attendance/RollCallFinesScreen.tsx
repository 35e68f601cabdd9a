import type { RollCallOffence } from '@benchpot/domain/contract/attendance';
import { sumOf } from '@benchpot/domain/rules/amounts';
import { OFFENCES } from '@benchpot/domain/rules/attendance';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFineOffences, useOffences, useRollCallRules } from '../../api/attendance';
import { NoRulesCallout } from '../../components/attendance/NoRulesCallout';
import { findRule, OffenceRuleSection } from '../../components/attendance/OffenceRuleSection';
import { AdminOnly } from '../../components/team/AdminOnly';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { TickRow } from '../../components/ui/Choices';
import { Empty } from '../../components/ui/Empty';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Loaded } from '../../components/ui/Loaded';
import { Pill } from '../../components/ui/Pill';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { showSuccess } from '../../feedback/toasts';
import { useMoney } from '../../i18n/formats';
import { useNavigator, useParams } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

interface Proposal extends RollCallOffence {
  key: string;
  /** Undefined while the offence has no rule. */
  amountCents: number | undefined;
  isSelected: boolean;
}

function ProposalRow({ proposal, onToggle }: { proposal: Proposal; onToggle: () => void }) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const member = useTeam().member(proposal.memberId);
  const row = { title: member.label, leading: <Avatar of={member} /> };
  if (proposal.isFined)
    return (
      <ListRow {...row} badge={<Pill label={t('attendance.fines.fined')} colour="orange" />} />
    );
  if (!proposal.amountCents) return <ListRow {...row} detail={t('attendance.fines.needsRule')} />;
  return (
    <TickRow
      {...row}
      amount={formatMoney(proposal.amountCents)}
      checked={proposal.isSelected}
      onChange={onToggle}
    />
  );
}

function RollCallFines() {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const navigator = useNavigator();
  const { eventId } = useParams<'RollCallFines'>();
  const offencesRead = useOffences(eventId);
  const rulesRead = useRollCallRules();
  const fineOffences = useFineOffences();
  const [excusedKeys, setExcusedKeys] = useState<Record<string, boolean>>({});

  const proposals = (offencesRead.data?.items ?? []).map((item): Proposal => {
    const key = `${item.memberId} ${item.offence}`;
    const amountCents = rulesRead.data && findRule(rulesRead.data, item.offence)?.amountCents;
    return {
      ...item,
      key,
      amountCents,
      isSelected: !item.isFined && !!amountCents && !excusedKeys[key],
    };
  });
  const selectedProposals = proposals.filter(proposal => proposal.isSelected);
  const total = formatMoney(sumOf(selectedProposals, proposal => proposal.amountCents ?? 0));
  const returnToEvent = () => navigator.popTo('Event', { eventId });

  function giveFines() {
    const offences = selectedProposals.map(({ memberId, offence }) => ({ memberId, offence }));
    fineOffences.send({ eventId, offences }, ({ fineCount }) => {
      showSuccess(t('attendance.fines.given', { count: fineCount }));
      returnToEvent();
    });
  }

  const footer =
    selectedProposals.length > 0 ? (
      <Button
        label={t('attendance.fines.submit', { count: selectedProposals.length, total })}
        busy={fineOffences.isPending}
        onPress={giveFines}
      />
    ) : (
      <Button label={t('common.done')} look="plain" onPress={returnToEvent} />
    );

  const proposalSections = (
    <Loaded read={rulesRead}>
      {rules => (
        <>
          {rules.options.length === 0 ? (
            <NoRulesCallout />
          ) : (
            <Text>{t('attendance.fines.introduction')}</Text>
          )}
          {OFFENCES.filter(offence => proposals.some(item => item.offence === offence)).map(
            offence => (
              <OffenceRuleSection key={offence} offence={offence} rules={rules}>
                <RowGroup>
                  {proposals
                    .filter(proposal => proposal.offence === offence)
                    .map(proposal => (
                      <ProposalRow
                        key={proposal.key}
                        proposal={proposal}
                        onToggle={() =>
                          setExcusedKeys({ ...excusedKeys, [proposal.key]: proposal.isSelected })
                        }
                      />
                    ))}
                </RowGroup>
              </OffenceRuleSection>
            ),
          )}
        </>
      )}
    </Loaded>
  );

  return (
    <Screen title={t('attendance.fines.title')} footer={footer}>
      <Loaded read={offencesRead}>
        {({ items }) =>
          items.length > 0 ? (
            proposalSections
          ) : (
            <Empty
              icon={ThumbsUp}
              colour="green"
              title={t('attendance.fines.emptyTitle')}
              message={t('attendance.fines.emptyMessage')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

export default function RollCallFinesScreen() {
  const { t } = useTranslation();
  return (
    <AdminOnly title={t('attendance.fines.title')}>
      <RollCallFines />
    </AdminOnly>
  );
}
