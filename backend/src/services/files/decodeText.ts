import chardet from 'chardet';
import iconv from 'iconv-lite';

/** Decodes a text file of unknown encoding. The result has no byte order mark. */
export function decodeText(bytes: Uint8Array): string {
  const match = chardet.analyse(bytes).find(({ name }) => iconv.encodingExists(name));
  return iconv.decode(bytes, match?.name ?? 'utf-8');
}
