import type { Charge } from '@benchpot/domain/contract/charges';
import { canVoidCharge } from '@benchpot/domain/rules/charges';
import { canContestFine } from '@benchpot/domain/rules/fines';
import Ban from 'lucide-react-native/icons/ban';
import Gavel from 'lucide-react-native/icons/gavel';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../../stores/team';
import { VoidChargeSheet } from '../charges/ChargeSheets';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Inline } from '../ui/Stack';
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
  const [openSheet, setOpenSheet] = useState<'contest' | 'uphold' | 'void'>();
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
            <Inline wrap>
              <Button
                grow
                look="plain"
                icon={Gavel}
                label={t('fines.uphold.open')}
                onPress={() => setOpenSheet('uphold')}
              />
              {canVoidCharge(charge) && (
                <Button
                  grow
                  look="plain"
                  icon={Ban}
                  label={t('fines.contest.void')}
                  onPress={() => setOpenSheet('void')}
                />
              )}
            </Inline>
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
      {openSheet === 'void' && <VoidChargeSheet charge={charge} onClose={closeSheet} />}
    </>
  );
}
