import type { EventDetail } from '@benchpot/domain/contract/events';
import { ANSWERS, countMissingPlayers } from '@benchpot/domain/rules/attendance';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useTranslation } from 'react-i18next';
import { useNudge } from '../../api/attendance';
import { showSuccess } from '../../feedback/toasts';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { ANSWER_COLOURS } from '../calendar/appearance';
import { Button } from '../ui/Button';
import { Callout, Hint } from '../ui/Callout';
import { Section } from '../ui/Section';
import { NameGroups, type NameGroup } from './NameGroups';

export function AnswersSection({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const team = useTeam();
  const navigator = useNavigator();
  const nudge = useNudge();
  const { id: eventId, participants, counts } = event;
  const missingCount = event.isCancelled || event.hasEnded ? 0 : countMissingPlayers(event);
  const silentParticipants = participants.filter(participant => !participant.answer);
  const recipientCount = silentParticipants.filter(
    ({ memberId }) => memberId !== team.myMemberId && team.member(memberId).hasAccount,
  ).length;
  const isNudgeRelevant = team.isAdmin && event.acceptsAnswers && recipientCount > 0;

  const groups: NameGroup[] = ANSWERS.map(answer => ({
    label: t(`calendar.answers.${answer}`),
    colour: ANSWER_COLOURS[answer],
    participants: participants.filter(participant => participant.answer === answer),
  }));
  if (silentParticipants.length > 0)
    groups.push({ label: t('attendance.silent'), participants: silentParticipants });

  const nudgeAction = {
    label: t('attendance.nudge', { count: recipientCount }),
    onPress: () =>
      nudge.send({ eventId }, ({ nudgedCount }) =>
        showSuccess(t('attendance.nudged', { count: nudgedCount })),
      ),
  };
  return (
    <Section
      title={t('calendar.counts', counts)}
      action={isNudgeRelevant && !event.wasNudgedToday && nudgeAction}
    >
      {missingCount > 0 && (
        <Callout
          icon={TriangleAlert}
          colour="yellow"
          title={t('attendance.shortTitle', { count: missingCount })}
          message={t('attendance.shortMessage', { yes: counts.yes, needed: event.playersNeeded })}
        />
      )}
      <NameGroups groups={groups} showsReasons />
      {isNudgeRelevant && event.wasNudgedToday && <Hint>{t('attendance.nudgedToday')}</Hint>}
      {team.isAdmin && !event.isCancelled && (
        <Button
          label={t('attendance.answerForOthers')}
          icon={UserPen}
          look="plain"
          compact
          onPress={() => navigator.navigate('EventAnswers', { eventId })}
        />
      )}
    </Section>
  );
}
