import { useSetReceiptPhoto } from '../../api/receipts';
import { describeFailure } from '../../feedback/toasts';
import type { PickedFile } from '../../platform/files';
import { setFailedPhoto } from '../../stores/failedPhotos';

export function usePhotoUpload() {
  const setPhoto = useSetReceiptPhoto();

  /** Never rejects: a failure is stored with the file, and the receipt screen offers a retry. */
  async function uploadPhoto(receiptId: string, file: PickedFile) {
    setFailedPhoto(receiptId, undefined);
    try {
      await setPhoto.run({ receiptId, file });
    } catch (error) {
      setFailedPhoto(receiptId, { file, message: describeFailure(error) });
    }
  }
  return { uploadPhoto, pendingFile: setPhoto.pendingInput?.file };
}
