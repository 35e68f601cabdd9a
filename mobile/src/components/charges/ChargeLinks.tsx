import type { ChargeDetail } from '@benchpot/domain/contract/ledger';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { Avatar } from '../ui/Avatar';
import { IconTile } from '../ui/Icon';
import { ListRow, RowGroup } from '../ui/ListRow';
import { KIND_LOOKS } from './chargeLook';

const SOURCE_ICONS = {
  receipt: KIND_LOOKS.receipt_share,
  round: KIND_LOOKS.round,
  goal: KIND_LOOKS.contribution,
};

/** Links to the member's ledger, and to the receipt, round, goal or event of a charge. */
export function ChargeLinks({ charge, source }: Pick<ChargeDetail, 'charge' | 'source'>) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const team = useTeam();
  const { memberId, payeeId, eventId } = charge;
  const member = team.member(memberId);

  function openSource({ type, id }: NonNullable<ChargeDetail['source']>) {
    if (type === 'receipt') navigator.navigate('Receipt', { receiptId: id });
    else if (type === 'round') navigator.navigate('Round', { roundId: id });
    else navigator.navigate('Goal', { goalId: id });
  }

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar of={member} />}
        title={member.label}
        detail={t('charge.links.ledger')}
        chevron
        onPress={() => navigator.navigate('Ledger', { memberId })}
      />
      {source && (
        <ListRow
          leading={<IconTile {...SOURCE_ICONS[source.type]} />}
          title={t(`charge.links.${source.type}`)}
          detail={payeeId && t('charge.links.frontedBy', { name: team.member(payeeId).label })}
          chevron
          onPress={() => openSource(source)}
        />
      )}
      {eventId !== null && (
        <ListRow
          leading={<IconTile icon={CalendarDays} colour="lime" />}
          title={t('charge.links.event')}
          chevron
          onPress={() => navigator.navigate('Event', { eventId })}
        />
      )}
    </RowGroup>
  );
}
