import type { CashEntry } from '@benchpot/domain/contract/cashBook';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useDates, useMoney } from '../../i18n/formats';
import { useSignedMoney } from '../../i18n/useSignedMoney';
import { useTeam } from '../../stores/team';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CASH_KIND_ICONS } from './cashKindIcons';

export function useCashEntryTitle({ kind, title, memberId, reversesId }: CashEntry) {
  const { t } = useTranslation();
  const team = useTeam();
  const name = memberId ? team.member(memberId).shortName : t('common.formerMember');
  const entryTitle = title ?? t(`cashBook.entryTitles.${kind}`, { name });
  return reversesId ? t('cashBook.reversalOf', { title: entryTitle }) : entryTitle;
}

export function CashEntryRow({ entry, onPress }: { entry: CashEntry; onPress: () => void }) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const formatSignedMoney = useSignedMoney();
  const date = useDates().day(entry.bookedOn);
  const title = useCashEntryTitle(entry);
  const { reason, reversed, reversesId } = entry;
  const { icon, colour } = CASH_KIND_ICONS[entry.kind];

  function formatDetail() {
    if (reason) return t('ledger.rows.withReason', { date, reason });
    return reversed ? t('cashBook.reversedOn', { date }) : date;
  }

  return (
    <ListRow
      leading={
        <IconTile
          icon={reversesId ? Undo2 : icon}
          colour={reversed || reversesId ? 'paper' : colour}
        />
      }
      title={title}
      detail={formatDetail()}
      struck={reversed}
      badge={
        <Stack gap={0} align="flex-end">
          <Text variant="strong" struck={reversed}>
            {formatSignedMoney(entry.amountCents)}
          </Text>
          <Text variant="detail">
            {t('cashBook.runningBalance', { amount: formatMoney(entry.balanceCents) })}
          </Text>
        </Stack>
      }
      onPress={onPress}
    />
  );
}
