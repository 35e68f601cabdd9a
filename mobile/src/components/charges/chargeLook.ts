import type { Charge } from '@benchpot/domain/contract/charges';
import type { ChargeKind } from '@benchpot/domain/rules/charges';
import type { TFunction } from 'i18next';
import Gavel from 'lucide-react-native/icons/gavel';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Target from 'lucide-react-native/icons/target';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import type { Colour } from '../../theme';
import type { Glyph } from '../ui/Icon';

/** Spread into an `IconTile`. */
export const KIND_LOOKS: Record<ChargeKind, { icon: Glyph; colour: Colour }> = {
  fine: { icon: Gavel, colour: 'orange' },
  round: { icon: Users, colour: 'yellow' },
  receipt_share: { icon: ReceiptText, colour: 'purple' },
  contribution: { icon: Target, colour: 'lime' },
  owed_back: { icon: Undo2, colour: 'purple' },
};

export function chargeTitle(
  t: TFunction,
  { kind, reason, times }: Pick<Charge, 'kind' | 'reason' | 'times'>,
) {
  if (kind === 'owed_back')
    return reason ? t('charge.owedBackFor', { reason }) : t('charge.kinds.owed_back');
  return times > 1 ? t('charge.times', { reason, times }) : reason;
}
