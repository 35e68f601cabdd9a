import type { Charge } from '@benchpot/domain/contract/charges';
import { canContestFine } from '@benchpot/domain/rules/fines';
import Gavel from 'lucide-react-native/icons/gavel';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../../stores/team';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { ContestSheet, UpholdSheet } from './ContestSheets';

interface Props {
  charge: Charge;
  /** An upheld fine cannot be contested again. */
  wasUpheld?: boolean;
}

/** The contest of a fine and its actions. Renders nothing for a charge that has neither. */
export function ContestActions({ charge, wasUpheld = false }: Props) {
  const { t } = useTranslation();
  const team = useTeam();
  const [openSheet, setOpenSheet] = useState<'contest' | 'uphold'>();
  const closeSheet = () => setOpenSheet(undefined);
  const isMine = charge.memberId === team.me.id;

  return (
    <>
      {charge.contest !== null && (
        <Panel colour="purple">
          <Text variant="label" colour="ink">
            {isMine
              ? t('fines.contest.byMe')
              : t('fines.contest.byMember', { name: team.member(charge.memberId).shortName })}
          </Text>
          <Text variant="heading">{t('fines.contest.quote', { message: charge.contest })}</Text>
          <Text variant="detail" colour="ink">
            {t(team.isAdmin ? 'fines.contest.adminHint' : 'fines.contest.memberHint')}
          </Text>
          {team.isAdmin && (
            <Button
              look="plain"
              icon={Gavel}
              label={t('fines.uphold.open')}
              onPress={() => setOpenSheet('uphold')}
            />
          )}
        </Panel>
      )}
      {canContestFine(charge, team.me.id) && !wasUpheld && (
        <Button
          look="plain"
          icon={Scale}
          label={t('fines.contest.open')}
          onPress={() => setOpenSheet('contest')}
        />
      )}
      {openSheet === 'contest' && <ContestSheet charge={charge} onClose={closeSheet} />}
      {openSheet === 'uphold' && <UpholdSheet charge={charge} onClose={closeSheet} />}
    </>
  );
}
