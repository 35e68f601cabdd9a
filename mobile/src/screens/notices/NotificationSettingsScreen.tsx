import { NOTICE_CATEGORIES } from '@benchpot/domain/rules/notices';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useNotificationPreferences, useUpdateNotificationPreferences } from '../../api/notices';
import { CategoryIcon } from '../../components/notices/CategoryIcon';
import { PushStatus } from '../../components/notices/PushStatus';
import { Callout, Hint } from '../../components/ui/Callout';
import { SwitchRow } from '../../components/ui/Choices';
import { RowGroup } from '../../components/ui/ListRow';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const team = useTeam();
  const navigator = useNavigator();
  const preferencesQuery = useNotificationPreferences();
  const updatePreferences = useUpdateNotificationPreferences();
  return (
    <Screen title={t('notices.settings.title')}>
      <PushStatus />
      <Loaded read={preferencesQuery} skeleton={{ rows: NOTICE_CATEGORIES.length }}>
        {({ email, isEmailConfirmed, ...preferences }) => (
          <>
            <Section title={t('notices.settings.fromTeam', { team: team.name })}>
              <RowGroup>
                {NOTICE_CATEGORIES.map(category => (
                  <SwitchRow
                    key={category}
                    leading={<CategoryIcon category={category} />}
                    title={t(`notices.categories.${category}.title`)}
                    detail={t(`notices.categories.${category}.detail`)}
                    checked={preferences[category]}
                    onChange={isEnabled => updatePreferences.send({ [category]: isEnabled })}
                  />
                ))}
              </RowGroup>
            </Section>
            <Hint>{t('notices.settings.inboxHint')}</Hint>
            {isEmailConfirmed ? (
              <Hint>{t('notices.settings.mailHint', { email })}</Hint>
            ) : (
              <Callout
                icon={Mail}
                message={t('notices.settings.emailUnconfirmed', { email })}
                action={{
                  label: t('notices.settings.openAccount'),
                  onPress: () => navigator.navigate('Account'),
                }}
              />
            )}
            {!preferences.otherMail && (
              <Callout
                icon={Mail}
                message={t('notices.settings.otherMailOff')}
                action={{
                  label: t('notices.settings.resubscribe'),
                  onPress: () => updatePreferences.send({ otherMail: true }),
                }}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
