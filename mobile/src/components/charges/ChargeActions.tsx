import type { Charge } from '@benchpot/domain/contract/charges';
import { canVoidCharge } from '@benchpot/domain/rules/charges';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../../stores/team';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Callout';
import { Inline } from '../ui/Stack';
import { CorrectChargeSheet, DirectPaymentSheet, VoidChargeSheet } from './ChargeSheets';

/** An admin's changes to a charge, or a hint about what prevents them. */
export function ChargeActions({ charge }: { charge: Charge }) {
  const { t } = useTranslation();
  const team = useTeam();
  const [openSheet, setOpenSheet] = useState<'correct' | 'void' | 'direct'>();
  const closeSheet = () => setOpenSheet(undefined);
  const { status, paidCents, payeeId } = charge;
  return (
    <>
      {status === 'open' && (
        <Inline wrap>
          <Button
            grow
            look="plain"
            icon={Pencil}
            label={t('charge.correct.title')}
            onPress={() => setOpenSheet('correct')}
          />
          {canVoidCharge(charge) && (
            <Button
              grow
              look="plain"
              icon={Ban}
              label={t('charge.void.open')}
              onPress={() => setOpenSheet('void')}
            />
          )}
          {payeeId !== null && (
            <Button
              grow
              look="plain"
              icon={ArrowLeftRight}
              label={t('ledger.paidBy.direct', { name: team.member(payeeId).shortName })}
              onPress={() => setOpenSheet('direct')}
            />
          )}
        </Inline>
      )}
      {status === 'processing' && <Hint>{t('charge.processingHint')}</Hint>}
      {status !== 'processing' && paidCents > 0 && <Hint>{t('charge.paidHint')}</Hint>}
      {openSheet === 'correct' && <CorrectChargeSheet charge={charge} onClose={closeSheet} />}
      {openSheet === 'void' && <VoidChargeSheet charge={charge} onClose={closeSheet} />}
      {openSheet === 'direct' && payeeId !== null && (
        <DirectPaymentSheet charge={charge} payeeId={payeeId} onClose={closeSheet} />
      )}
    </>
  );
}
