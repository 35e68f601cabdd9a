import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useCalendarFeed, useCreateCalendarFeed, useRevokeCalendarFeed } from '../../api/events';
import { Button } from '../../components/ui/Button';
import { Hint } from '../../components/ui/Callout';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { DetailRow } from '../../components/ui/DetailRow';
import { Empty } from '../../components/ui/Empty';
import { RowGroup } from '../../components/ui/ListRow';
import { Loaded } from '../../components/ui/Loaded';
import { MenuRow } from '../../components/ui/MenuRow';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Inline } from '../../components/ui/Stack';
import { copyText } from '../../feedback/sharing';
import { showFailure } from '../../feedback/toasts';
import { useTeam } from '../../stores/team';

function listSubscriptionLinks(feedUrl: string, teamName: string) {
  const webcalUrl = feedUrl.replace(/^https?:/, 'webcal:');
  const outlookQuery = `url=${encodeURIComponent(feedUrl)}&name=${encodeURIComponent(teamName)}`;
  return [
    {
      app: 'google',
      colour: 'yellow',
      url: `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(webcalUrl)}`,
    },
    { app: 'apple', colour: 'red', url: webcalUrl },
    {
      app: 'outlook',
      colour: 'blue',
      url: `https://outlook.live.com/calendar/0/addfromweb?${outlookQuery}`,
    },
  ] as const;
}

function ActiveFeed({ url }: { url: string }) {
  const { t } = useTranslation();
  const { name } = useTeam();
  const writes = { replace: useCreateCalendarFeed(), revoke: useRevokeCalendarFeed() };
  const [pendingAction, setPendingAction] = useState<keyof typeof writes>();
  return (
    <>
      <Section title={t('calendar.feed.subscribe')}>
        <RowGroup>
          {listSubscriptionLinks(url, name).map(link => (
            <MenuRow
              key={link.app}
              title={t(`calendar.feed.apps.${link.app}`)}
              icon={CalendarPlus}
              colour={link.colour}
              onPress={() => void Linking.openURL(link.url).catch(showFailure)}
            />
          ))}
        </RowGroup>
        <Hint>{t('calendar.feed.delayHint')}</Hint>
      </Section>
      <Section title={t('calendar.feed.otherApps')}>
        <RowGroup>
          <DetailRow label={t('calendar.feed.address')} value={url} isSingleLine />
        </RowGroup>
        <Hint>{t('calendar.feed.privacyHint')}</Hint>
      </Section>
      <Inline wrap>
        {(['replace', 'revoke'] as const).map(action => (
          <Button
            key={action}
            label={t(`calendar.feed.${action}.label`)}
            look="plain"
            compact
            grow
            onPress={() => setPendingAction(action)}
          />
        ))}
      </Inline>
      {pendingAction && (
        <ConfirmSheet
          title={t(`calendar.feed.${pendingAction}.title`)}
          message={t(`calendar.feed.${pendingAction}.message`)}
          confirmLabel={t(`calendar.feed.${pendingAction}.label`)}
          successMessage={t(`calendar.feed.${pendingAction}.done`)}
          look="danger"
          onConfirm={() => writes[pendingAction].run({})}
          onClose={() => setPendingAction(undefined)}
        />
      )}
    </>
  );
}

export default function CalendarFeedScreen() {
  const { t } = useTranslation();
  const feedRead = useCalendarFeed();
  const createFeed = useCreateCalendarFeed();
  const url = feedRead.data?.url;
  const footer = url ? (
    <Button label={t('calendar.feed.copy')} onPress={() => copyText(url)} />
  ) : (
    <Button
      label={t('calendar.feed.create')}
      busy={createFeed.isPending || feedRead.isFetching}
      onPress={() => createFeed.send({})}
    />
  );
  return (
    <Screen title={t('calendar.links.CalendarFeed.title')} footer={feedRead.data && footer}>
      <Loaded read={feedRead} skeleton={{ rows: 3 }}>
        {feed =>
          feed.url ? (
            <ActiveFeed url={feed.url} />
          ) : (
            <Empty
              icon={CalendarSync}
              colour="purple"
              title={t('calendar.feed.emptyTitle')}
              message={t('calendar.feed.emptyMessage')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
