import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';
import { useNavigator } from '../../navigation/hooks';
import { Callout } from '../ui/Callout';

export function NoRulesCallout() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <Callout
      icon={Gavel}
      message={t('attendance.rules.none')}
      action={{
        label: t('attendance.rules.add'),
        onPress: () => navigator.popTo('Tabs', { screen: 'Fines', params: { view: 'rules' } }),
      }}
    />
  );
}
