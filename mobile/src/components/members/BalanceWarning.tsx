import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useMemberships } from '../../api/members';
import { useMoney } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { Callout } from '../ui/Callout';
import { Loaded } from '../ui/Loaded';

/** Names what a member owes and gets back, before they leave or are removed. */
export function BalanceWarning({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const team = useTeam();
  const formatMoney = useMoney();
  const memberships = useMemberships();
  const person = memberId === team.me.id ? 'self' : 'other';

  const renderWarning = (figure: 'balance' | 'credit', cents = 0) =>
    cents > 0 && (
      <Callout
        colour="yellow"
        icon={TriangleAlert}
        title={t(`members.warning.${person}.${figure}Title`, {
          name: team.member(memberId).shortName,
          amount: formatMoney(cents),
        })}
        message={t(`members.warning.${person}.${figure}Message`)}
      />
    );

  return (
    <Loaded read={memberships} skeleton={{ rows: 1 }}>
      {({ items }) => {
        const membership = items.find(item => item.id === memberId);
        return (
          <>
            {renderWarning('balance', membership?.balanceCents)}
            {renderWarning('credit', membership?.creditCents)}
          </>
        );
      }}
    </Loaded>
  );
}
