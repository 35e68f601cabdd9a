import type { TransferTarget } from '@benchpot/domain/contract/payments';
import { getDecimalSeparator } from '@benchpot/domain/i18n/formats';
import { toDecimalText } from '@benchpot/domain/rules/amounts';
import { inGroupsOfFour } from '@benchpot/domain/rules/creditorReference';
import { useTranslation } from 'react-i18next';
import { useLanguage, useMoney } from '../../i18n/formats';
import { DetailRow } from '../ui/DetailRow';
import { RowGroup } from '../ui/ListRow';

interface Props {
  target: TransferTarget;
  amountCents: number;
  currency: string;
}

export function TransferDetails({ target, amountCents, currency }: Props) {
  const { t } = useTranslation();
  const { accountHolder, iban, reference } = target;
  const separator = getDecimalSeparator(useLanguage());
  const formatMoney = useMoney(currency);
  return (
    <RowGroup>
      {accountHolder !== null && (
        <DetailRow
          label={t('pay.transfer.accountHolder')}
          value={accountHolder}
          copyValue={accountHolder}
        />
      )}
      {iban !== null && (
        <DetailRow label={t('pay.transfer.iban')} value={inGroupsOfFour(iban)} copyValue={iban} />
      )}
      <DetailRow
        label={t('pay.transfer.amount')}
        value={formatMoney(amountCents)}
        copyValue={toDecimalText(amountCents, currency, separator)}
      />
      <DetailRow
        label={t('pay.transfer.reference')}
        value={inGroupsOfFour(reference)}
        copyValue={reference}
      />
    </RowGroup>
  );
}
