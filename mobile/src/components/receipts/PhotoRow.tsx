import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { outline } from '../../theme';
import { IconTile } from '../ui/Icon';
import { ListRow, RowGroup, type ListRowProps } from '../ui/ListRow';

const THUMBNAIL_SIZE = 56;

export function PhotoRow({ uri, ...row }: Partial<ListRowProps> & { uri?: string }) {
  const { t } = useTranslation();
  const thumbnail = uri ? (
    <View aria-hidden style={styles.thumbnail}>
      <Image source={{ uri }} style={StyleSheet.absoluteFill} />
    </View>
  ) : (
    <IconTile icon={ImageIcon} colour="tint" size={THUMBNAIL_SIZE} />
  );
  return (
    <RowGroup>
      <ListRow leading={thumbnail} title={t('costs.photo.alt')} {...row} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  thumbnail: { ...outline, width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
});
