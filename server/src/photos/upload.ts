import { promisify } from 'node:util';
import { MAX_PHOTO_BYTES } from '@leafmark/domain/limits';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError } from '../apiError.ts';
import { limitBody, MAX_BODY_BYTES } from '../middleware/bodyLimit.ts';
import { validateJpegHeader } from './jpeg.ts';

const MAX_FIELD_BYTES = 100 * 1024;

const upload = multer({
  limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 4, fieldSize: MAX_FIELD_BYTES },
});
const parseMultipart = promisify(limitBody(upload.single('photo'), MAX_BODY_BYTES, 'photo_too_large'));

/** Storage is in memory, so every parser error is the request's fault. */
function throwUploadError(error: Error): never {
  if (error instanceof ApiError) throw error;
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw new ApiError('photo_too_large', `photo exceeds the limit of ${MAX_PHOTO_BYTES} bytes`);
  }
  throw new ApiError('invalid_request', `multipart body is invalid: ${error.message}`);
}

/** Returns the `photo` part once its header is valid. Text parts are left in `request.body`. */
export async function receivePhoto(request: Request, response: Response): Promise<Buffer> {
  await parseMultipart(request, response).catch(throwUploadError);
  if (!request.file) {
    throw new ApiError('invalid_request', 'body must be multipart/form-data with a file part named "photo"');
  }
  await validateJpegHeader(request.file.buffer);
  return request.file.buffer;
}
