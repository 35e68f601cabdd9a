import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/ui/Button';
import { TitleBar } from '../../components/ui/TopBar';

/** After a redirect or reload the default back arrow would lead to Sign in, not the statement. */
export function StatementTitleBar({ title, onBack }: { title: string; onBack: () => void }) {
  const { t } = useTranslation();
  const backButton = (
    <View style={styles.backButton}>
      <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack} />
    </View>
  );
  return <TitleBar title={title} leading={backButton} />;
}

const styles = StyleSheet.create({ backButton: { marginHorizontal: -11 } });
