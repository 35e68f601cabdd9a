import type { Activity } from '@benchpot/domain/contract/ledger';
import { useTranslation } from 'react-i18next';
import { useDates, useMoney } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ACTIVITY_TYPES } from './activityTypes';

interface Props {
  activity: Activity;
  /** Set in a charge's own history, where the row neither names that charge nor links to it. */
  currentChargeId?: string;
}

export function ActivityRow({ activity, currentChargeId }: Props) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const team = useTeam();
  const formatMoney = useMoney();
  const dates = useDates();
  const { action, createdBy, memberId, subjectId, amountCents, previousCents, method, note } =
    activity;
  const { subjectType, ...icon } = ACTIVITY_TYPES[action];

  function formatTitle() {
    const params = {
      actor: createdBy ? team.member(createdBy).shortName : t('common.appName'),
      member: memberId ? team.member(memberId).shortName : t('common.formerMember'),
      count: activity.memberCount,
    };
    if (action === 'payment_received' && method === 'link')
      return t('cashBook.activity.paidByLink', params);
    if (action === 'payment_received' && method === 'cash')
      return t('cashBook.activity.paidInCash', params);
    return t(`cashBook.activity.actions.${action}`, params);
  }

  function openSubject(id: string) {
    if (subjectType === 'charge') navigator.navigate('Charge', { chargeId: id });
    else if (subjectType === 'payment') navigator.navigate('Payment', { paymentId: id });
    else if (subjectType === 'receipt') navigator.navigate('Receipt', { receiptId: id });
    else navigator.navigate('CashBook');
  }

  const details = [
    dates.moment(activity.createdAt),
    action === 'payment_received' &&
      createdBy &&
      t('cashBook.activity.recordedBy', { actor: team.member(createdBy).shortName }),
    !currentChargeId && activity.subject,
    previousCents !== null &&
      t('cashBook.activity.previousAmount', { amount: formatMoney(previousCents) }),
    note && t('charge.quote', { text: note }),
  ];
  const hasLink = subjectType && subjectId !== null && subjectId !== currentChargeId;
  return (
    <ListRow
      leading={<IconTile {...icon} />}
      title={formatTitle()}
      detail={details.filter(Boolean).join(' · ')}
      amount={amountCents === null ? undefined : formatMoney(amountCents)}
      onPress={hasLink ? () => openSubject(subjectId) : undefined}
    />
  );
}
