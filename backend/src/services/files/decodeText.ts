import chardet from 'chardet';
import iconv from 'iconv-lite';
import { isUtf8 } from 'node:buffer';

// chardet blocks for about 0.2 s per MB, so it gets the part around the first non-ASCII byte.
const SAMPLE_BYTES = 200_000;

/** Decodes a text file of unknown encoding. The result has no byte order mark. */
export function decodeText(bytes: Uint8Array): string {
  // UTF-16 without a byte order mark can be valid UTF-8 too, but it has NUL bytes.
  if (isUtf8(bytes) && !bytes.includes(0)) return iconv.decode(bytes, 'utf-8');
  const start = Math.max(0, bytes.findIndex(byte => byte > 0x7f) - SAMPLE_BYTES / 2);
  const matches = chardet.analyse(bytes.subarray(start, start + SAMPLE_BYTES));
  const encoding = matches.find(({ name }) => iconv.encodingExists(name))?.name ?? 'utf-8';
  return iconv.decode(bytes, encoding);
}
