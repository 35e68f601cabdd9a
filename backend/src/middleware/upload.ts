import type { Request, Response } from 'express';
import multer from 'multer';
import { promisify } from 'node:util';
import type { UploadedFile } from '../controllers/handler';
import { invalid, invalidField, Refusal } from '../refusals';

export async function receiveUpload(request: Request, response: Response, maxBytes: number) {
  const receive = multer({ limits: { fileSize: maxBytes, files: 1, fields: 20 } }).single('file');
  try {
    await promisify(receive)(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new Refusal(413, {
        code: 'fileTooLarge',
        params: { megabytes: Math.floor(maxBytes / 1e6) },
      });
    }
    throw invalid('unreadableRequest');
  }
}

export function getUploadedFile({ file }: Request): UploadedFile {
  if (!file) throw invalidField('file', 'fileMissing');
  return { name: file.originalname, bytes: file.buffer };
}
