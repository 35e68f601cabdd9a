import type { RoundSummary } from '@benchpot/domain/contract/rounds';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../../stores/team';
import { Pill } from '../ui/Pill';

const COLOURS = {
  open: 'paper',
  closed: 'paper',
  cancelled: 'paper',
  owed: 'orange',
  overdue: 'red',
  processing: 'yellow',
  paid: 'green',
} as const;

/** The user's own debt takes precedence over the status of the round. */
function getDisplayStatus({ status, myStatus, dueOn }: RoundSummary, today: string) {
  if (myStatus === 'open') return dueOn && dueOn < today ? 'overdue' : 'owed';
  if (myStatus === 'processing') return myStatus;
  return status === 'open' && myStatus === 'paid' ? myStatus : status;
}

export function RoundStatusPill({ round }: { round: RoundSummary }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(round, useTeam().today);
  return <Pill label={t(`costs.rounds.statuses.${status}`)} colour={COLOURS[status]} />;
}
