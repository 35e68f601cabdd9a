import { OFFENCES } from '@benchpot/domain/rules/attendance';
import { useTranslation } from 'react-i18next';
import { useRollCallRules } from '../../api/attendance';
import { NoRulesCallout } from '../../components/attendance/NoRulesCallout';
import { OffenceRuleSection } from '../../components/attendance/OffenceRuleSection';
import { AdminOnly } from '../../components/team/AdminOnly';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';

function RollCallRules() {
  const { t } = useTranslation();
  const rulesRead = useRollCallRules();
  return (
    <Screen title={t('calendar.links.RollCallRules.title')}>
      <Text>{t('attendance.rules.introduction')}</Text>
      <Loaded read={rulesRead} skeleton={{ fields: 3, rows: 0 }}>
        {rules => (
          <>
            {rules.options.length === 0 && <NoRulesCallout />}
            {OFFENCES.map(offence => (
              <OffenceRuleSection key={offence} offence={offence} rules={rules} />
            ))}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export default function RollCallRulesScreen() {
  const { t } = useTranslation();
  return (
    <AdminOnly title={t('calendar.links.RollCallRules.title')}>
      <RollCallRules />
    </AdminOnly>
  );
}
