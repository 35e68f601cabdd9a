import type { Absence } from '@benchpot/domain/contract/attendance';
import { mayActFor } from '@benchpot/domain/rules/permissions';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAbsences, useDeleteAbsence } from '../../api/attendance';
import { useMemberLabel } from '../../i18n/useMemberLabel';
import { useTeam } from '../../stores/team';
import { useScheduleFormat } from '../calendar/useScheduleFormat';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { Panel } from '../ui/Panel';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

function AbsenceRow({ absence }: { absence: Absence }) {
  const { t } = useTranslation();
  const team = useTeam();
  const formatMemberLabel = useMemberLabel();
  const { formatDay } = useScheduleFormat();
  const deleteAbsence = useDeleteAbsence();
  const [isConfirming, setIsConfirming] = useState(false);
  const { from, to, reason } = absence;
  const member = team.member(absence.memberId);
  const dates = from === to ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`;
  const params = { name: member.label, dates };
  return (
    <>
      <ListRow
        title={formatMemberLabel(member)}
        detail={reason ? `${dates} · ${reason}` : dates}
        leading={<Avatar of={member} />}
        controls={
          mayActFor(team.standing, member.id) && (
            <IconButton
              icon={Trash}
              label={t('attendance.absences.removeLabel', params)}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('attendance.absences.removeTitle')}
          message={t('attendance.absences.removeMessage', params)}
          confirmLabel={t('attendance.absences.remove')}
          successMessage={t('attendance.absences.removed')}
          look="danger"
          onConfirm={() => deleteAbsence.run({ absenceId: absence.id })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function AbsenceList() {
  const { t } = useTranslation();
  const absencesRead = useAbsences();
  return (
    <Section title={t('attendance.absences.listTitle')}>
      <Loaded read={absencesRead} skeleton={{ rows: 2 }}>
        {({ items }) =>
          items.length > 0 ? (
            <RowGroup>
              {items.map(absence => (
                <AbsenceRow key={absence.id} absence={absence} />
              ))}
            </RowGroup>
          ) : (
            <Panel colour="tint">
              <Text colour="muted">{t('attendance.absences.empty')}</Text>
            </Panel>
          )
        }
      </Loaded>
    </Section>
  );
}
