import type { DutyCandidate } from '@benchpot/domain/contract/duties';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/formats';
import { useTeam } from '../../stores/team';
import { TickRow } from '../ui/Choices';
import { Pill } from '../ui/Pill';

interface Props {
  candidate: DutyCandidate;
  isSuggested: boolean;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** A member to tick for a duty, with the reason for their rank. */
export function CandidateRow({ candidate, isSuggested, ...tickProps }: Props) {
  const { t } = useTranslation();
  const team = useTeam();
  const dates = useDates();
  const { memberId, turnCount, lastTurnOn, availability } = candidate;

  function getReason() {
    if (!lastTurnOn) return t('duties.neverHadTurn');
    if (turnCount === 0)
      return t('duties.noRecentTurn', { date: dates.day(lastTurnOn, 'withYear') });
    return t('duties.turnsWithLast', { count: turnCount, date: dates.day(lastTurnOn) });
  }

  function renderBadge() {
    if (availability === 'declined') return <Pill label={t('duties.declined')} colour="red" />;
    if (availability === 'busy') return <Pill label={t('duties.busy')} colour="yellow" />;
    return isSuggested && <Pill label={t('duties.suggested')} colour="purple" />;
  }

  return (
    <TickRow
      {...tickProps}
      title={team.member(memberId).label}
      detail={getReason()}
      badge={renderBadge()}
    />
  );
}
