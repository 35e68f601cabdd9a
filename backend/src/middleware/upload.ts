import type { Request, Response } from 'express';
import multer from 'multer';
import { promisify } from 'node:util';
import type { UploadedFile } from '../controllers/handler';
import { invalid, invalidField, Refusal } from '../refusals';

export async function receiveUpload(request: Request, response: Response, maxBytes: number) {
  // Without `fieldNestingDepth`, a field named `a[100000000]` becomes an array of that length.
  const limits = { fileSize: maxBytes, files: 1, fields: 20, fieldNestingDepth: 0 };
  const receive = multer({ limits }).single('file');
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
