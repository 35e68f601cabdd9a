import type { Duty } from '@benchpot/domain/contract/duties';
import { mayActFor } from '@benchpot/domain/rules/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetDutyDone, useUnassignDuty } from '../../api/duties';
import { useAsyncAction } from '../../feedback/useAsyncAction';
import { useDates } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/Callout';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Inline } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  duty: Duty;
  onClose: () => void;
}

function AssignmentList({ duty }: { duty: Duty }) {
  const { t } = useTranslation();
  const team = useTeam();
  const setDone = useSetDutyDone();
  const { runAction: saveDone, errorMessage } = useAsyncAction(setDone.run);
  return (
    <>
      <RowGroup>
        {duty.assignments.map(({ id, memberId, done }) => {
          const member = team.member(memberId);
          const mayMarkDone = !duty.isCancelled && mayActFor(team.standing, memberId);
          return (
            <ListRow
              key={id}
              leading={<Avatar of={member} />}
              title={member.label}
              detail={t(done ? 'common.done' : 'duties.notDone')}
              controls={
                mayMarkDone && (
                  <Button
                    compact
                    look={done ? 'plain' : 'confirm'}
                    label={t(done ? 'duties.undo' : 'duties.markDone')}
                    spokenLabel={t(done ? 'duties.undoFor' : 'duties.markDoneFor', {
                      name: member.label,
                    })}
                    onPress={() => saveDone({ assignmentId: id, done: !done })}
                  />
                )
              }
            />
          );
        })}
      </RowGroup>
      <ErrorText message={errorMessage} />
    </>
  );
}

export function DutySheet({ duty, onClose }: Props) {
  const { t } = useTranslation();
  const team = useTeam();
  const dates = useDates();
  const navigator = useNavigator();
  const unassign = useUnassignDuty();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { dutyTypeId, eventId, date } = duty;
  const dutyKey = eventId ? { dutyTypeId, eventId } : { dutyTypeId, date };
  const formattedDate = dates.day(date, 'long');

  function openEditor() {
    onClose();
    navigator.navigate('AssignDuty', dutyKey);
  }

  if (isConfirmingRemoval) {
    const names = duty.assignments.map(({ memberId }) => team.member(memberId).shortName);
    return (
      <ConfirmSheet
        title={t('duties.unassignTitle', { duty: duty.name })}
        message={t('duties.unassignMessage', {
          names: names.join(', '),
          count: names.length,
          date: formattedDate,
        })}
        confirmLabel={t('duties.unassignConfirm')}
        look="danger"
        onConfirm={() => unassign.run(dutyKey)}
        successMessage={t('duties.unassigned')}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={duty.name}
      onClose={onClose}
      footer={
        team.isAdmin && (
          <Inline>
            <Button
              grow
              look="plain"
              label={t('duties.unassign')}
              onPress={() => setIsConfirmingRemoval(true)}
            />
            {!duty.isCancelled && <Button grow label={t('duties.change')} onPress={openEditor} />}
          </Inline>
        )
      }
    >
      <Text colour="muted">{[formattedDate, duty.eventTitle].filter(Boolean).join(' · ')}</Text>
      <AssignmentList duty={duty} />
    </Sheet>
  );
}
