import { createSerialQueue } from '@benchpot/domain/serialQueue';
import { fileTypeFromBuffer } from 'file-type';
import type { Metadata } from 'sharp';
import { invalidField } from '../refusals';

const READABLE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_PIXELS = 110_000_000;
// libvips decodes a progressive JPEG or interlaced PNG whole, and others in strips of full width.
const MAX_PROGRESSIVE_PIXELS = 25_000_000;
const MAX_INPUT_SIDE_PIXELS = 20_000;
// Optimised Huffman tables need the whole image in memory, which glibc then keeps for each thread.
const JPEG_OPTIONS = { quality: 80, optimiseCoding: false };

type Fit = 'inside' | 'cover';

function refusePicture(): never {
  throw invalidField('file', 'notAPicture');
}

const exceedsMemoryLimit = ({ width, height, isProgressive }: Metadata) =>
  Math.max(width, height) > MAX_INPUT_SIDE_PIXELS ||
  (isProgressive && width * height > MAX_PROGRESSIVE_PIXELS);

async function convertPicture(bytes: Buffer, maxSide: number, fit: Fit) {
  const type = await fileTypeFromBuffer(bytes);
  if (!type || !READABLE_TYPES.includes(type.mime)) refusePicture();
  // Loaded on first use: most of a server's life passes without a picture.
  const { default: sharp } = await import('sharp');
  // No picture is processed twice, so the operation cache would only hold memory.
  sharp.cache(false);
  const image = sharp(bytes, { limitInputPixels: MAX_PIXELS });
  if (exceedsMemoryLimit(await image.metadata().catch(refusePicture)))
    throw invalidField('file', 'pictureTooLarge');
  return image
    .autoOrient()
    .resize(maxSide, maxSide, { fit, withoutEnlargement: true })
    .flatten({ background: '#FFFFFF' })
    .jpeg(JPEG_OPTIONS)
    .toBuffer()
    .catch(refusePicture);
}

const enqueueTask = createSerialQueue();

/**
 * An upright JPEG of at most `maxSide` pixels, without the original's location or other metadata.
 * Conversions are serialised, because Argon2 and compression need the same four libuv threads.
 */
export const normalisePicture = (bytes: Buffer, maxSide: number, fit: Fit) =>
  enqueueTask(() => convertPicture(bytes, maxSide, fit));
