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
 * On iOS the image picker does not check whether the camera is denied or restricted. Android
 * delegates to the camera app and needs no permission.
 */
async function requestCameraPermission() {
  return Platform.OS === 'ios' ? request(PERMISSIONS.IOS.CAMERA) : RESULTS.GRANTED;
}

export const camera: Camera = {
  async getPhoto(source) {
    if (source === 'camera') {
      const permissionStatus = await requestCameraPermission();
      if (permissionStatus === RESULTS.BLOCKED) return 'denied';
      if (permissionStatus === RESULTS.UNAVAILABLE) return 'unavailable';
    }
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, errorMessage, assets } = await launchPicker(PHOTO_OPTIONS);
    if (didCancel) return 'cancelled';
    if (errorCode === 'permission') return 'denied';
    if (errorCode === 'camera_unavailable') return 'unavailable';

    const { uri, fileSize, fileName = 'photo.jpg', type = 'image/jpeg' } = assets?.[0] ?? {};
    if (!uri) throw new Error(errorMessage ?? 'The image picker returned no asset.');
    // When iOS cannot load a photo, such as one in iCloud while offline, `uri` points to no file.
    if (!fileSize) return 'unavailable';
    return createPickedFile({ uri, name: fileName, type });
  },
};
