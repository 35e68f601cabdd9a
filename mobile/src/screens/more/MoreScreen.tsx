import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/team/TabScreen';

export default function MoreScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.More')}>{null}</TabScreen>;
}
