import { foldText } from '@benchpot/domain/rules/names';
import { listStarterRules, type StarterRuleId } from '@benchpot/domain/rules/starterFineRules';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddFineRules, useFineRules } from '../../api/fines';
import { AdminOnly } from '../../components/team/AdminOnly';
import { Button } from '../../components/ui/Button';
import { TickRow } from '../../components/ui/Choices';
import { Empty } from '../../components/ui/Empty';
import { RowGroup } from '../../components/ui/ListRow';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { showSuccess } from '../../feedback/toasts';
import { useMoney } from '../../i18n/formats';
import { useNavigator } from '../../navigation/hooks';
import { useTeam } from '../../stores/team';

function StarterRulesPicker() {
  const { t } = useTranslation();
  const team = useTeam();
  const navigator = useNavigator();
  const formatMoney = useMoney();
  const existingRules = useFineRules();
  const addRules = useAddFineRules();
  const [isExcluded, setIsExcluded] = useState<Partial<Record<StarterRuleId, boolean>>>({});

  const existingNames = new Set(existingRules.data?.items.map(rule => foldText(rule.name)));
  const suggestions = listStarterRules(team.sport, team.currency)
    .map(rule => ({ ...rule, name: t(`fines.starter.names.${rule.id}`) }))
    .filter(rule => !existingNames.has(foldText(rule.name)));
  const selectedRules = suggestions.filter(rule => !isExcluded[rule.id]);
  const canAddRules = !!existingRules.data && suggestions.length > 0;

  function addSelectedRules() {
    addRules.send({ rules: selectedRules }, ({ items }) => {
      showSuccess(t('fines.rules.added', { count: items.length }));
      navigator.popTo('Tabs', { screen: 'Fines', params: { view: 'rules' } });
    });
  }

  return (
    <Screen
      title={t('fines.starter.title')}
      footer={
        canAddRules && (
          <Button
            label={t('fines.starter.submit', { count: selectedRules.length })}
            disabled={selectedRules.length === 0}
            busy={addRules.isPending}
            onPress={addSelectedRules}
          />
        )
      }
    >
      <Loaded read={existingRules}>
        {() =>
          canAddRules ? (
            <>
              <Text>{t('fines.starter.explanation')}</Text>
              <RowGroup>
                {suggestions.map(({ id, name, defaultAmountCents }) => (
                  <TickRow
                    key={id}
                    title={name}
                    amount={formatMoney(defaultAmountCents)}
                    checked={!isExcluded[id]}
                    onChange={isChecked => setIsExcluded({ ...isExcluded, [id]: !isChecked })}
                  />
                ))}
              </RowGroup>
            </>
          ) : (
            <Empty
              icon={ScrollText}
              colour="orange"
              title={t('fines.starter.emptyTitle')}
              message={t('fines.starter.emptyMessage')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

export default function StarterRulesScreen() {
  const { t } = useTranslation();
  return (
    <AdminOnly title={t('fines.starter.title')}>
      <StarterRulesPicker />
    </AdminOnly>
  );
}
