import Trash from 'lucide-react-native/icons/trash';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView } from 'react-native';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Inline } from '../ui/Stack';

const ZOOM_FACTOR = 2.5;

interface Props {
  uri: string;
  onRemove?: () => void;
  onClose: () => void;
}

export function PhotoSheet({ uri, onRemove, onClose }: Props) {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(1);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  }, [uri]);
  const width = viewportWidth * (isZoomed ? ZOOM_FACTOR : 1);

  const footer = (
    <Inline wrap>
      <Button
        look="plain"
        grow
        icon={isZoomed ? ZoomOut : ZoomIn}
        label={t(isZoomed ? 'costs.photo.zoomOut' : 'costs.photo.zoomIn')}
        onPress={() => setIsZoomed(!isZoomed)}
      />
      {onRemove && (
        <Button look="plain" grow icon={Trash} label={t('costs.photo.remove')} onPress={onRemove} />
      )}
    </Inline>
  );
  return (
    <Sheet title={t('costs.photo.label')} onClose={onClose} footer={footer}>
      <ScrollView
        horizontal
        tabIndex={0}
        onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
      >
        <Image
          source={{ uri }}
          accessibilityLabel={t('costs.photo.alt')}
          style={{ width, height: width / aspectRatio }}
        />
      </ScrollView>
    </Sheet>
  );
}
