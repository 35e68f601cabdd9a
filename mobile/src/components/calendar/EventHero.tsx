import type { EventDetail } from '@benchpot/domain/contract/events';
import { format } from 'date-fns/format';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet } from 'react-native';
import { showFailure } from '../../feedback/toasts';
import { sizes, typefaces } from '../../theme';
import { Icon, type Glyph } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Press } from '../ui/Press';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { EVENT_TYPE_COLOURS } from './appearance';
import { useScheduleFormat } from './useScheduleFormat';

const MAP_SEARCH_URL = Platform.select({
  ios: 'https://maps.apple.com/?q=',
  android: 'geo:0,0?q=',
  default: 'https://www.google.com/maps/search/?api=1&query=',
});

function openMap(location: string) {
  Linking.openURL(MAP_SEARCH_URL + encodeURIComponent(location)).catch(showFailure);
}

function FactLine({ icon, text, isLink }: { icon: Glyph; text: string; isLink?: boolean }) {
  return (
    <Inline align="flex-start" gap={9}>
      <Icon icon={icon} />
      <Text style={[styles.fact, isLink && styles.link]} grow>
        {text}
      </Text>
    </Inline>
  );
}

export function EventHero({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const { formatDay, formatSchedule, formatWallTime } = useScheduleFormat();
  const { schedule, location, playersNeeded, seriesEndsOn } = event;
  const meeting = schedule.meetTime && t('calendar.meetAt', { time: schedule.meetTime });
  const deviceStart = format(new Date(event.startsAt), "yyyy-MM-dd'T'HH:mm");
  return (
    <Panel colour={event.isCancelled ? 'tint' : EVENT_TYPE_COLOURS[event.type]} raised>
      <Text variant="figure" role="heading" aria-level={2} struck={event.isCancelled}>
        {event.title}
      </Text>
      <Stack gap={6}>
        <FactLine
          icon={Clock}
          text={[formatSchedule(schedule), meeting].filter(Boolean).join(' · ')}
        />
        {!schedule.allDay && deviceStart !== schedule.start && (
          <FactLine
            icon={Globe}
            text={t('calendar.event.deviceTime', { time: formatWallTime(deviceStart) })}
          />
        )}
        {!!location && (
          <Press
            role="link"
            aria-label={t('calendar.event.openMap', { location })}
            onPress={() => openMap(location)}
            style={styles.linkTarget}
          >
            <FactLine icon={MapPin} text={location} isLink />
          </Press>
        )}
        {!!playersNeeded && (
          <FactLine
            icon={Users}
            text={t('calendar.event.playersNeeded', { count: playersNeeded })}
          />
        )}
        {!!seriesEndsOn && (
          <FactLine
            icon={Repeat}
            text={t('calendar.event.repeatsUntil', { day: formatDay(seriesEndsOn) })}
          />
        )}
      </Stack>
    </Panel>
  );
}

const styles = StyleSheet.create({
  fact: { fontFamily: typefaces.medium },
  link: { textDecorationLine: 'underline' },
  linkTarget: { minHeight: sizes.touch, marginVertical: -12, paddingVertical: 12, zIndex: 1 },
});
