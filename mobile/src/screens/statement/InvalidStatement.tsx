import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { Empty } from '../../components/ui/Empty';
import { Logo } from '../../components/ui/Logo';
import { Screen } from '../../components/ui/Screen';
import { TitleBar } from '../../components/ui/TopBar';

export function InvalidStatement() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('pay.statement.title')}
      header={<TitleBar title={t('common.appName')} leading={<Logo size={34} />} />}
    >
      <Empty
        icon={Unlink}
        colour="red"
        title={t('errors.statementLinkInvalid')}
        message={t('pay.statement.invalidMessage')}
      />
    </Screen>
  );
}
