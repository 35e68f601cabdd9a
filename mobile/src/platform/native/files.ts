import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import { nanoid } from 'nanoid/non-secure';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Download, Files } from '../files';
import { createPickedFile } from './pickedFile';

const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/downloads`;

const toFileUri = (path: string) => encodeURI(`file://${path}`);

/** Each file gets a new directory, because `Image` caches by URI. */
async function createCachePath(fileName: string) {
  const directory = `${DOWNLOAD_DIRECTORY}/${nanoid()}`;
  await mkdir(directory);
  return `${directory}/${fileName.replace(/[/\\%#?]/g, '-')}`;
}

/** Returns the `file:` URI of the copy. */
async function downloadToCache({ url, headers, name }: Download) {
  const path = await createCachePath(name);
  const { statusCode } = await downloadFile({ fromUrl: url, toFile: path, headers }).promise;
  if (statusCode !== 200) throw new Error(`The download failed with HTTP status ${statusCode}.`);
  return toFileUri(path);
}

/** iOS deletes a picked file within minutes, and a statement import can upload it again later. */
async function moveToCache(uri: string, fileName: string) {
  const path = await createCachePath(fileName);
  await moveFile(decodeURIComponent(uri), path);
  return toFileUri(path);
}

export const files: Files = {
  async pick() {
    try {
      // No type filter: Android providers report CSV and calendar files under many MIME types.
      const [{ uri, name, type }] = await pick();
      const fileName = name ?? 'file';
      return createPickedFile({
        uri: Platform.OS === 'ios' ? await moveToCache(uri, fileName) : uri,
        name: fileName,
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
