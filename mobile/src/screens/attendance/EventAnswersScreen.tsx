import type { EventDetail, Participant } from '@benchpot/domain/contract/events';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveAnswer } from '../../api/attendance';
import { ParticipantList } from '../../components/attendance/ParticipantList';
import { ReasonSheet } from '../../components/attendance/ReasonSheet';
import { AnswerBar } from '../../components/calendar/AnswerBar';
import { AdminEventScreen } from '../../components/calendar/AdminEventScreen';
import { LinkButton } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Screen } from '../../components/ui/Screen';
import { Inline } from '../../components/ui/Stack';

function EventAnswers({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const saveAnswer = useSaveAnswer();
  const [editedParticipant, setEditedParticipant] = useState<Participant>();
  const eventId = event.id;
  return (
    <Screen title={t('attendance.answerForOthers')} scrolls={false}>
      <ParticipantList
        event={event}
        header={
          <Callout
            title={t('calendar.counts', event.counts)}
            message={t('attendance.answerForOthersHint')}
          />
        }
        renderControl={({ memberId, answer }, name) => (
          <AnswerBar label={name} eventId={eventId} memberId={memberId} answer={answer} />
        )}
        renderAction={(participant, name) =>
          participant.answer && (
            <Inline role="group" aria-label={name} gap={20}>
              <LinkButton
                label={t('attendance.reason')}
                onPress={() => setEditedParticipant(participant)}
              />
              <LinkButton
                label={t('attendance.clearAnswer')}
                onPress={() =>
                  saveAnswer.send({ eventId, memberId: participant.memberId, answer: null })
                }
              />
            </Inline>
          )
        }
      />
      {editedParticipant && (
        <ReasonSheet
          eventId={eventId}
          participant={editedParticipant}
          onClose={() => setEditedParticipant(undefined)}
        />
      )}
    </Screen>
  );
}

export default function EventAnswersScreen() {
  const { t } = useTranslation();
  return (
    <AdminEventScreen title={t('attendance.answerForOthers')} skeleton={{ cards: [40, 72] }}>
      {event => <EventAnswers event={event} />}
    </AdminEventScreen>
  );
}
