import { useTranslation } from 'react-i18next';
import { useTeam } from '../../stores/team';
import { Hint } from '../ui/Callout';

/** Names the team's time zone when the device is in another one. */
export function TimeZoneHint() {
  const { t } = useTranslation();
  const { timeZone } = useTeam();
  if (new Intl.DateTimeFormat().resolvedOptions().timeZone === timeZone) return null;
  const city = timeZone.replace(/.*\//, '').replace(/_/g, ' ');
  return <Hint>{t('calendar.teamTimeZone', { city })}</Hint>;
}
