import type { EventDetail } from '@benchpot/domain/contract/events';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../../stores/team';
import { AnswerBar } from '../calendar/AnswerBar';
import { useScheduleFormat } from '../calendar/useScheduleFormat';
import { Hint } from '../ui/Callout';
import { Section } from '../ui/Section';
import { ReasonSheet } from './ReasonSheet';

export function MyAnswerSection({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const { isAdmin, myMemberId } = useTeam();
  const { formatWallTime } = useScheduleFormat();
  const [isEditingReason, setIsEditingReason] = useState(false);
  const participant = event.participants.find(({ memberId }) => memberId === myMemberId);
  if (!participant) return null;

  const { answerBy } = event.schedule;
  const mayAnswer = event.acceptsAnswers || isAdmin;
  const title = t(event.hasEnded ? 'attendance.yourAnswer' : 'attendance.question');
  const reasonAction = {
    label: t(participant.reason ? 'attendance.editReason' : 'attendance.addReason'),
    onPress: () => setIsEditingReason(true),
  };
  return (
    <Section title={title} action={mayAnswer && !!participant.answer && reasonAction}>
      <AnswerBar
        label={title}
        eventId={event.id}
        answer={participant.answer}
        disabled={!mayAnswer}
      />
      {event.acceptsAnswers && !!answerBy && (
        <Hint>{t('attendance.answerBy', { time: formatWallTime(answerBy) })}</Hint>
      )}
      {!event.acceptsAnswers && !event.hasEnded && <Hint>{t('attendance.answersClosed')}</Hint>}
      {isEditingReason && (
        <ReasonSheet
          eventId={event.id}
          participant={participant}
          onClose={() => setIsEditingReason(false)}
        />
      )}
    </Section>
  );
}
