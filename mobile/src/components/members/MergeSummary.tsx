import type { MemberFigures, MergePreview } from '@benchpot/domain/contract/members';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { useDates, useMoney } from '../../i18n/formats';
import type { Teammate } from '../../stores/team';
import { Avatar } from '../ui/Avatar';
import { Callout, Hint } from '../ui/Callout';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Section } from '../ui/Section';
import { useFiguresFormat } from './useFiguresFormat';

function FiguresRow({ member, figures }: { member: Teammate; figures: MemberFigures }) {
  const formatFigures = useFiguresFormat();
  return (
    <ListRow
      leading={<Avatar of={member} />}
      title={member.label}
      detail={formatFigures(figures)}
    />
  );
}

function DuplicateChargeRow({ charge }: { charge: MergePreview['duplicateCharges'][number] }) {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const date = useDates().day(charge.chargedOn);
  const paidDetail = t('members.merge.duplicatePaid', {
    date,
    amount: formatMoney(charge.paidCents),
  });
  return (
    <ListRow
      struck
      title={charge.reason}
      detail={charge.paidCents > 0 ? paidDetail : date}
      badge={charge.isHeld && <Pill label={t('members.merge.held')} colour="yellow" />}
      amount={formatMoney(charge.amountCents)}
    />
  );
}

interface Props {
  source: Teammate;
  target: Teammate;
  preview: MergePreview;
}

export function MergeSummary({ source, target, preview }: Props) {
  const { t } = useTranslation();
  const { duplicateCharges } = preview;
  return (
    <>
      {duplicateCharges.some(charge => charge.isHeld) && (
        <Callout colour="yellow" icon={Hourglass} message={t('members.merge.heldMessage')} />
      )}
      <Section title={t('members.merge.before')}>
        <RowGroup>
          <FiguresRow member={source} figures={preview.source} />
          <FiguresRow member={target} figures={preview.target} />
        </RowGroup>
      </Section>
      {duplicateCharges.length > 0 && (
        <Section title={t('members.merge.duplicates')}>
          <RowGroup>
            {duplicateCharges.map(charge => (
              <DuplicateChargeRow key={charge.id} charge={charge} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('members.merge.after')}>
        <Panel flush raised>
          <FiguresRow member={target} figures={preview.merged} />
        </Panel>
      </Section>
      <Hint>{t('members.merge.hint', { name: source.label })}</Hint>
    </>
  );
}
