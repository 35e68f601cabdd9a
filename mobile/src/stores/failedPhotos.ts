import { create } from 'zustand';
import type { PickedFile } from '../platform/files';

interface FailedPhoto {
  file: PickedFile;
  message: string;
}

/** Photos whose upload failed, by receipt id, kept in memory so that they can be sent again. */
export const useFailedPhotos = create<Record<string, FailedPhoto | undefined>>(() => ({}));

export const setFailedPhoto = (receiptId: string, photo: FailedPhoto | undefined) =>
  useFailedPhotos.setState({ [receiptId]: photo });
