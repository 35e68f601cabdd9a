import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/team/TabScreen';

export default function CostsScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.Costs')}>{null}</TabScreen>;
}
