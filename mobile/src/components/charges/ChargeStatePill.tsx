import type { Charge } from '@benchpot/domain/contract/charges';
import { useTranslation } from 'react-i18next';
import { Pill } from '../ui/Pill';

const COLOURS = {
  open: 'paper',
  unpaid: 'orange',
  overdue: 'red',
  contested: 'purple',
  processing: 'yellow',
  paid: 'green',
  void: 'paper',
} as const;

interface Props {
  charge: Pick<Charge, 'status' | 'overdueFrom' | 'contest'>;
  today: string;
  /** A list of fines says "unpaid" where a ledger says "open". */
  whenOpen?: 'open' | 'unpaid';
}

function stateOf({ charge, today, whenOpen = 'open' }: Props) {
  if (charge.status !== 'open') return charge.status;
  if (charge.contest) return 'contested';
  return charge.overdueFrom && charge.overdueFrom <= today ? 'overdue' : whenOpen;
}

export function ChargeStatePill(props: Props) {
  const { t } = useTranslation();
  const state = stateOf(props);
  return <Pill label={t(`charge.states.${state}`)} colour={COLOURS[state]} />;
}
