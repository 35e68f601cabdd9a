import type { Round } from '@benchpot/domain/contract/rounds';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../i18n/formats';
import { UnpaidReminder } from '../costs/UnpaidReminder';
import { ShareList } from '../costs/ShareList';
import { ShareMeter } from '../costs/ShareMeter';
import { Callout } from '../ui/Callout';
import { HeroPanel } from '../ui/HeroPanel';
import { RoundStatusPill } from './RoundStatusPill';
import { useRoundTerms } from './useRoundTerms';

/** A round's progress and members. */
export function RoundShares({ round }: { round: Round }) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const terms = useRoundTerms(round);

  // "You owe" beside the total of a round with different amounts would misstate the user's debt.
  const heroMyStatus = round.amountCents === null ? null : round.myStatus;
  const header = (
    <>
      <HeroPanel
        colour="yellow"
        label={round.title}
        value={formatMoney(round.amountCents ?? round.progress.chargedCents)}
        detail={terms.basisWithDueDate}
        trailing={<RoundStatusPill round={{ ...round, myStatus: heroMyStatus }} />}
      >
        <ShareMeter progress={round.progress} hasCaption />
      </HeroPanel>
      {round.status === 'cancelled' && <Callout message={t('costs.rounds.cancelledMessage')} />}
      <UnpaidReminder unpaid={round.shares.filter(share => share.status === 'open')} />
    </>
  );

  return <ShareList shares={round.shares} formerMembers={round.formerMembers} header={header} />;
}
