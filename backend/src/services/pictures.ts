import { fileTypeFromBuffer } from 'file-type';
import { invalidField } from '../refusals';

const READABLE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_PIXELS = 110_000_000;
// Optimised Huffman tables need the whole image in memory, which glibc then keeps for each thread.
const JPEG_OPTIONS = { quality: 80, optimiseCoding: false };

/** An upright JPEG of at most `maxSide` pixels, without the original's location or other metadata. */
export async function normalisePicture(bytes: Buffer, maxSide: number, fit: 'inside' | 'cover') {
  const type = await fileTypeFromBuffer(bytes);
  if (!type || !READABLE_TYPES.includes(type.mime)) throw invalidField('file', 'notAPicture');
  // Loaded on first use: most of a server's life passes without a picture.
  const { default: sharp } = await import('sharp');
  // No picture is processed twice, so the operation cache would only hold memory.
  sharp.cache(false);
  return sharp(bytes, { limitInputPixels: MAX_PIXELS })
    .autoOrient()
    .resize(maxSide, maxSide, { fit, withoutEnlargement: true })
    .flatten({ background: '#FFFFFF' })
    .jpeg(JPEG_OPTIONS)
    .toBuffer()
    .catch(() => {
      throw invalidField('file', 'notAPicture');
    });
}
