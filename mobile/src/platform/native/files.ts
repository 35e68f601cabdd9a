import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import { nanoid } from 'nanoid/non-secure';
import Share from 'react-native-share';
import type { Download, Files } from '../files';
import { createPickedFile } from './pickedFile';

const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/downloads`;

/** Returns the `file:` URI of the copy. Each gets a new path, because `Image` caches by URI. */
async function downloadToCache({ url, headers, name }: Download) {
  const directory = `${DOWNLOAD_DIRECTORY}/${nanoid()}`;
  const fileName = name.replace(/[/\\%#?]/g, '-');
  await mkdir(directory);
  const download = downloadFile({ fromUrl: url, toFile: `${directory}/${fileName}`, headers });
  const { statusCode } = await download.promise;
  if (statusCode !== 200) throw new Error(`The download failed with HTTP status ${statusCode}.`);
  return encodeURI(`file://${directory}/${fileName}`);
}

export const files: Files = {
  async pick() {
    try {
      // No type filter: Android providers report CSV and calendar files under many MIME types.
      const [{ uri, name, type }] = await pick();
      return createPickedFile({
        uri,
        name: name ?? 'file',
        type: type ?? 'application/octet-stream',
      });
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
  async save(download) {
    await Share.open({ url: await downloadToCache(download), failOnCancel: false });
  },
  fetchPicture: downloadToCache,
  async forget() {
    if (await exists(DOWNLOAD_DIRECTORY)) await unlink(DOWNLOAD_DIRECTORY);
  },
};
