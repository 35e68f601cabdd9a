import type { ActivityAction } from '@benchpot/domain/rules/activity';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import FileUp from 'lucide-react-native/icons/file-up';
import Gavel from 'lucide-react-native/icons/gavel';
import Landmark from 'lucide-react-native/icons/landmark';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Colour } from '../../theme';
import { CASH_KIND_ICONS } from '../cashBook/cashKindIcons';
import type { Glyph } from '../ui/Icon';

interface ActivityType {
  icon: Glyph;
  colour: Colour;
  /** What the activity's `subjectId` refers to. */
  subjectType?: 'charge' | 'payment' | 'cashEntry' | 'receipt';
}

export const ACTIVITY_TYPES: Record<ActivityAction, ActivityType> = {
  charged: { icon: Plus, colour: 'orange', subjectType: 'charge' },
  charge_voided: { icon: Ban, colour: 'paper', subjectType: 'charge' },
  charge_corrected: { icon: Pencil, colour: 'yellow', subjectType: 'charge' },
  fine_contested: { icon: Scale, colour: 'purple', subjectType: 'charge' },
  fine_upheld: { icon: Gavel, colour: 'orange', subjectType: 'charge' },
  payment_received: { icon: Banknote, colour: 'green', subjectType: 'payment' },
  payment_rejected: { icon: Ban, colour: 'red', subjectType: 'payment' },
  payment_reversed: { icon: Undo2, colour: 'red', subjectType: 'payment' },
  credit_used: { icon: Wallet, colour: 'green', subjectType: 'payment' },
  paid_direct: { icon: ArrowLeftRight, colour: 'green', subjectType: 'payment' },
  paid_back: { ...CASH_KIND_ICONS.payback, subjectType: 'cashEntry' },
  opening_entered: { ...CASH_KIND_ICONS.opening, subjectType: 'cashEntry' },
  income_entered: { ...CASH_KIND_ICONS.income, subjectType: 'cashEntry' },
  spending_entered: { ...CASH_KIND_ICONS.spending, subjectType: 'cashEntry' },
  cash_reversed: { icon: Undo2, colour: 'red', subjectType: 'cashEntry' },
  receipt_added: { icon: ReceiptText, colour: 'purple', subjectType: 'receipt' },
  receipt_edited: { icon: Pencil, colour: 'purple', subjectType: 'receipt' },
  receipt_voided: { icon: Ban, colour: 'paper', subjectType: 'receipt' },
  statement_imported: { icon: FileUp, colour: 'tint' },
  members_merged: { icon: Merge, colour: 'tint' },
  bank_details_changed: { icon: Landmark, colour: 'tint' },
  provider_account_changed: { icon: Landmark, colour: 'tint' },
};
