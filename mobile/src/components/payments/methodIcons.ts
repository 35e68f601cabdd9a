import type { PaymentMethod } from '@benchpot/domain/rules/payments';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Glyph } from '../ui/Icon';

export const METHOD_ICONS: Record<PaymentMethod, Glyph> = {
  link: CreditCard,
  transfer: Landmark,
  cash: Banknote,
  credit: Wallet,
  direct: ArrowLeftRight,
};
