import { PHOTO_MAX_SIDE, type Camera } from '../files';
import { chooseFile, toPickedFile } from './files';

async function shrink(photo: File) {
  // Decoding applies the orientation in the photo's EXIF data.
  const upright = await createImageBitmap(photo);
  const scale = Math.min(1, PHOTO_MAX_SIDE / Math.max(upright.width, upright.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(upright.width * scale),
    Math.ceil(upright.height * scale),
  );
  canvas.getContext('2d')?.drawImage(upright, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}

export const camera: Camera = {
  async getPhoto(source) {
    const photo = await chooseFile({
      accept: 'image/*',
      ...(source === 'camera' && { capture: 'environment' }),
    });
    if (!photo) return 'cancelled';
    return shrink(photo).then(
      small => toPickedFile(small, 'photo.jpg'),
      () => 'unavailable' as const,
    );
  },
};
