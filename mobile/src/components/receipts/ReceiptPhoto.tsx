import type { Receipt } from '@benchpot/domain/contract/receipts';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteReceiptPhoto, useReceiptPhotoUri } from '../../api/receipts';
import { useFailedPhotos } from '../../stores/failedPhotos';
import { useTeam } from '../../stores/team';
import { Callout } from '../ui/Callout';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { PhotoPicker } from './PhotoPicker';
import { PhotoRow } from './PhotoRow';
import { PhotoSheet } from './PhotoSheet';
import { usePhotoUpload } from './usePhotoUpload';

interface StoredPhotoProps {
  receiptId: string;
  photoId: string;
  canRemove: boolean;
}

function StoredPhoto({ receiptId, photoId, canRemove }: StoredPhotoProps) {
  const { t } = useTranslation();
  const { uri, error, retry } = useReceiptPhotoUri(receiptId, photoId);
  const deletePhoto = useDeleteReceiptPhoto();
  const [sheet, setSheet] = useState<'view' | 'remove'>();
  const closeSheet = () => setSheet(undefined);

  if (error) return <PhotoRow detail={t('costs.photo.loadFailed')} onPress={retry} />;
  if (!uri) return <PhotoRow detail={t('common.loading')} />;
  return (
    <>
      <PhotoRow uri={uri} chevron onPress={() => setSheet('view')} />
      {sheet === 'view' && (
        <PhotoSheet
          uri={uri}
          onRemove={canRemove ? () => setSheet('remove') : undefined}
          onClose={closeSheet}
        />
      )}
      {sheet === 'remove' && (
        <ConfirmSheet
          look="danger"
          title={t('costs.photo.remove')}
          message={t('costs.photo.removeMessage')}
          confirmLabel={t('costs.photo.remove')}
          onConfirm={() => deletePhoto.run({ receiptId })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

/** The receipt's photo or, for someone who may change the receipt, the means to add one. */
export function ReceiptPhoto({ receipt, canChange }: { receipt: Receipt; canChange: boolean }) {
  const { t } = useTranslation();
  const { isPremium } = useTeam();
  const { uploadPhoto, pendingFile } = usePhotoUpload();
  const failedPhoto = useFailedPhotos(photos => photos[receipt.id]);

  if (receipt.photoId) {
    return <StoredPhoto receiptId={receipt.id} photoId={receipt.photoId} canRemove={canChange} />;
  }
  if (!canChange || !isPremium || receipt.isVoid) return null;
  if (pendingFile) return <PhotoRow uri={pendingFile.uri} detail={t('costs.photo.uploading')} />;
  return (
    <>
      {failedPhoto && (
        <Callout
          icon={TriangleAlert}
          colour="yellow"
          title={t('costs.photo.uploadFailed')}
          message={failedPhoto.message}
          action={{
            label: t('costs.photo.retry'),
            onPress: () => void uploadPhoto(receipt.id, failedPhoto.file),
          }}
        />
      )}
      <PhotoPicker onPicked={file => void uploadPhoto(receipt.id, file)} />
    </>
  );
}
