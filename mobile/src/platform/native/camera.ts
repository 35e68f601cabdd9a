import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary, type CameraOptions } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { PHOTO_MAX_SIDE, type Camera } from '../files';
import { createPickedFile } from './pickedFile';

const PHOTO_OPTIONS: CameraOptions = {
  mediaType: 'photo',
  maxWidth: PHOTO_MAX_SIDE,
  maxHeight: PHOTO_MAX_SIDE,
  quality: 0.8,
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

/**
 * On iOS the image picker does not report a denied camera; it shows a black viewfinder. Android
 * delegates to the camera app and needs no permission.
 */
async function isCameraBlocked() {
  return Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED;
}

export const camera: Camera = {
  async getPhoto(source) {
    if (source === 'camera' && (await isCameraBlocked())) return 'denied';
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, errorMessage, assets } = await launchPicker(PHOTO_OPTIONS);
    if (didCancel) return 'cancelled';
    if (errorCode === 'permission') return 'denied';
    if (errorCode === 'camera_unavailable') return 'unavailable';

    const { uri, fileName = 'photo.jpg', type = 'image/jpeg' } = assets?.[0] ?? {};
    if (!uri) throw new Error(errorMessage ?? 'The image picker returned no asset.');
    return createPickedFile({ uri, name: fileName, type });
  },
};
