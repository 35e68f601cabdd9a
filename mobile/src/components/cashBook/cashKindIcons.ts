import type { CashKind } from '@benchpot/domain/rules/payments';
import Banknote from 'lucide-react-native/icons/banknote';
import Gift from 'lucide-react-native/icons/gift';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Colour } from '../../theme';
import type { Glyph } from '../ui/Icon';

export const CASH_KIND_ICONS: Record<CashKind, { icon: Glyph; colour: Colour }> = {
  opening: { icon: PiggyBank, colour: 'yellow' },
  payment: { icon: Banknote, colour: 'green' },
  donation: { icon: Gift, colour: 'lime' },
  income: { icon: HandCoins, colour: 'lime' },
  spending: { icon: ShoppingBag, colour: 'orange' },
  payback: { icon: Wallet, colour: 'purple' },
};
