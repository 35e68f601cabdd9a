import type { DeletedTeam } from '@benchpot/domain/contract/teams';
import { toDay } from '@benchpot/domain/rules/days';
import { useTranslation } from 'react-i18next';
import { useDeletedTeams, useRestoreTeam } from '../../api/startScreens';
import { showSuccess } from '../../feedback/toasts';
import { useDates } from '../../i18n/formats';
import { Button } from '../ui/Button';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Section } from '../ui/Section';

function DeletedTeamRow({ team: { id, name, restorableUntil } }: { team: DeletedTeam }) {
  const { t } = useTranslation();
  const dates = useDates();
  const restore = useRestoreTeam();
  const handleRestored = () => showSuccess(t('teams.restore.done', { name }));
  return (
    <ListRow
      title={name}
      detail={t('teams.restore.deadline', { day: dates.day(toDay(new Date(restorableUntil))) })}
      controls={
        <Button
          look="plain"
          compact
          label={t('teams.restore.action')}
          spokenLabel={t('teams.restore.spokenAction', { name })}
          busy={restore.isPending}
          onPress={() => restore.send({ teamId: id }, handleRestored)}
        />
      }
    />
  );
}

/** The deleted teams that the user can restore. Renders nothing when there are none. */
export function DeletedTeams() {
  const { t } = useTranslation();
  const teams = useDeletedTeams().data?.items ?? [];
  if (teams.length === 0) return null;
  return (
    <Section title={t('teams.restore.title')}>
      <RowGroup>
        {teams.map(team => (
          <DeletedTeamRow key={team.id} team={team} />
        ))}
      </RowGroup>
    </Section>
  );
}
