import type { ListedEvent } from '@benchpot/domain/contract/events';
import { ANSWERS, countMissingPlayers } from '@benchpot/domain/rules/attendance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';
import { useIsCramped } from '../../theme/layout';
import { Meter } from '../ui/Meter';
import { Panel } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Press } from '../ui/Press';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { AnswerBar } from './AnswerBar';
import { ANSWER_COLOURS, EVENT_TYPE_COLOURS } from './appearance';
import { DateTile } from './DateTile';
import { useScheduleFormat } from './useScheduleFormat';

interface Props {
  event: ListedEvent;
  /** The leading card, which also shows the team's answers. */
  isFeatured?: boolean;
}

const joinParts = (...parts: (string | false | null)[]) => parts.filter(Boolean).join(' · ');

function StatusPill({ event }: Props) {
  const { t } = useTranslation();
  const { myAnswer } = event;
  if (event.isCancelled) return <Pill label={t('calendar.cancelled')} />;
  if (myAnswer)
    return <Pill label={t(`calendar.answers.${myAnswer}`)} colour={ANSWER_COLOURS[myAnswer]} />;
  return event.acceptsAnswers ? <Pill label={t('calendar.answerPrompt')} colour="yellow" /> : null;
}

function EventDetailLine({ event, isFeatured }: Props) {
  const { t } = useTranslation();
  const { formatTimes } = useScheduleFormat();
  const { meetTime } = event.schedule;

  function formatTurnout() {
    const { attendedCount, counts, hasEnded } = event;
    if (attendedCount !== null) return t('calendar.came', { count: attendedCount });
    return (
      counts.yes > 0 && t(hasEnded ? 'calendar.saidYes' : 'calendar.going', { count: counts.yes })
    );
  }

  const times = formatTimes(event.schedule);
  const lines = isFeatured
    ? [joinParts(times, meetTime && t('calendar.meetAt', { time: meetTime })), event.location]
    : [joinParts(times, event.location, !event.isCancelled && formatTurnout())];
  return (
    <Text variant="detail" numberOfLines={3}>
      {event.cancellationReason ?? lines.filter(Boolean).join('\n')}
    </Text>
  );
}

export function EventCard({ event, isFeatured }: Props) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { members } = useTeam();
  const isCramped = useIsCramped();
  // The bar stays after the first answer, so the cards below do not move between two taps.
  const [wasUnanswered] = useState(!event.myAnswer);
  const hasAnswerBar = event.acceptsAnswers && (isFeatured || wasUnanswered || !event.myAnswer);
  const statusPill = !(isFeatured && hasAnswerBar) && <StatusPill event={event} />;
  const missingCount = isFeatured ? countMissingPlayers(event) : 0;

  return (
    <Panel flush raised={isFeatured}>
      <Press
        onPress={() => navigator.navigate('Event', { eventId: event.id })}
        style={styles.summary}
      >
        <Inline>
          <DateTile day={event.startsOn} colour={EVENT_TYPE_COLOURS[event.type]} />
          <Stack gap={1} grow>
            <Text variant={isFeatured ? 'heading' : 'strong'} struck={event.isCancelled}>
              {event.title}
            </Text>
            <EventDetailLine event={event} isFeatured={isFeatured} />
            {isCramped && <Inline>{statusPill}</Inline>}
          </Stack>
          {!isCramped && statusPill}
        </Inline>
        {isFeatured && (
          <Meter
            label={t('calendar.answersSoFar')}
            total={members.length}
            parts={ANSWERS.map(answer => ({
              value: event.counts[answer],
              colour: ANSWER_COLOURS[answer],
            }))}
          />
        )}
        {(isFeatured || event.myDuties.length > 0) && (
          <Inline gap={6} wrap>
            {isFeatured && (
              <Text variant="small" style={styles.counts}>
                {t('calendar.counts', event.counts)}
              </Text>
            )}
            {missingCount > 0 && (
              <Pill label={t('calendar.shortBy', { count: missingCount })} colour="red" />
            )}
            {event.myDuties.map(name => (
              <Pill key={name} label={t('calendar.myDuty', { name })} colour="purple" />
            ))}
          </Inline>
        )}
      </Press>
      {hasAnswerBar && (
        <View style={styles.answerBar}>
          <AnswerBar
            label={t('calendar.myAnswerFor', { title: event.title, day: event.startsOn })}
            eventId={event.id}
            answer={event.myAnswer}
          />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { padding: 14, gap: 10 },
  counts: { flexGrow: 1 },
  answerBar: { paddingHorizontal: 14, paddingBottom: 14 },
});
