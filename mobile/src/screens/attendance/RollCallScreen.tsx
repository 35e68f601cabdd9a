import type { EventDetail, Participant } from '@benchpot/domain/contract/events';
import { getDefaultPresence, PRESENCES, type Presence } from '@benchpot/domain/rules/attendance';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useSaveRollCall } from '../../api/attendance';
import { ParticipantList } from '../../components/attendance/ParticipantList';
import { PRESENCE_COLOURS } from '../../components/calendar/appearance';
import { AdminEventScreen } from '../../components/calendar/AdminEventScreen';
import { FormFooter } from '../../components/form/FormFooter';
import { useWriteForm } from '../../components/form/useWriteForm';
import { Button } from '../../components/ui/Button';
import { Callout, Hint } from '../../components/ui/Callout';
import { Screen } from '../../components/ui/Screen';
import { Segmented } from '../../components/ui/Segmented';
import { Text } from '../../components/ui/Text';
import { showSuccess } from '../../feedback/toasts';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

interface Entry {
  memberId: string;
  presence: Presence;
}

const getPresence = (edits: readonly Entry[], { memberId, presence, answer }: Participant) =>
  edits.find(edit => edit.memberId === memberId)?.presence ??
  presence ??
  getDefaultPresence(answer);

function RollCallForm({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const { today } = useTeam();
  const navigator = useNavigator();
  const { id: eventId, participants } = event;
  // The form holds only the admin's edits, so the other members follow their latest answer.
  const form = useWriteForm(useSaveRollCall(), {
    defaultValues: { eventId, entries: [] },
    prepare: ({ entries }) => ({
      eventId,
      entries: participants.map(participant => ({
        memberId: participant.memberId,
        presence: getPresence(entries, participant),
      })),
    }),
    onSaved({ unfinedCount }) {
      showSuccess(t('attendance.rollCall.saved'));
      if (unfinedCount > 0) navigator.replace('RollCallFines', { eventId });
      else navigator.popTo('Event', { eventId });
    },
  });
  const edits = form.watch('entries');
  const [present, late, absent] = PRESENCES.map(
    presence => participants.filter(item => getPresence(edits, item) === presence).length,
  );
  const options = PRESENCES.map(value => ({
    value,
    label: t(`attendance.presences.${value}`),
    colour: PRESENCE_COLOURS[value],
  }));

  const unansweredParticipants = participants.filter(
    ({ answer, presence }) => !answer && !presence,
  );
  const unmarkedParticipants = unansweredParticipants.filter(
    ({ memberId }) => !edits.some(edit => edit.memberId === memberId),
  );

  function setPresence(entry: Entry) {
    const otherEdits = edits.filter(edit => edit.memberId !== entry.memberId);
    form.setValue('entries', [...otherEdits, entry], { shouldDirty: true });
  }

  function markUnansweredPresent() {
    const entries = unmarkedParticipants.map(({ memberId }): Entry => ({
      memberId,
      presence: 'present',
    }));
    form.setValue('entries', [...edits, ...entries], { shouldDirty: true });
  }

  return (
    <Screen
      title={t('attendance.rollCall.title')}
      scrolls={false}
      footer={
        <>
          <Text variant="small" align="center" aria-live="polite">
            {t('attendance.rollCall.counts', { present, late, absent })}
          </Text>
          <FormFooter form={form} label={t('attendance.rollCall.save')} />
        </>
      }
    >
      <ParticipantList
        event={event}
        header={
          <>
            {event.startsOn > today ? (
              <Callout
                icon={TriangleAlert}
                colour="yellow"
                message={t('attendance.rollCall.notStarted')}
              />
            ) : (
              <Hint>
                {t(
                  event.hasRollCall ? 'attendance.rollCall.repeatHint' : 'attendance.rollCall.hint',
                )}
              </Hint>
            )}
            {unansweredParticipants.length > 1 && (
              <Button
                compact
                look="plain"
                label={t('attendance.rollCall.markUnansweredPresent')}
                disabled={unmarkedParticipants.length === 0}
                onPress={markUnansweredPresent}
              />
            )}
          </>
        }
        renderControl={(participant, name) => (
          <Segmented
            label={name}
            options={options}
            value={getPresence(edits, participant)}
            onChange={presence => setPresence({ memberId: participant.memberId, presence })}
          />
        )}
      />
    </Screen>
  );
}

export default function RollCallScreen() {
  const { t } = useTranslation();
  return (
    <AdminEventScreen title={t('attendance.rollCall.title')} skeleton={{ cards: [72] }}>
      {event => <RollCallForm event={event} />}
    </AdminEventScreen>
  );
}
