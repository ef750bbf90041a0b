import { setImmediate as waitForNextIteration } from 'node:timers/promises';
import { MAX_PHOTO_BYTES } from '@shotline/core/media/photos';
import type { Request, RequestHandler } from 'express';
import multer from 'multer';
import { ApiError } from '../lib/apiError.ts';

// Without fieldNestingDepth, the field name `mediaId[99999999]` creates an array of that length.
const parseMultipart = multer({
  limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 4, fieldSize: 256, fieldNestingDepth: 0 },
}).single('file');

const MAX_BYTES_PER_ITERATION = 256 * 1024;

let lastResumption: Promise<unknown> = Promise.resolve();

/** Resumes one upload in each event-loop iteration, so that a burst of fast uploads does not stall other requests. */
function throttleUpload(request: Request): void {
  let byteCount = 0;
  request.on('data', (chunk: Buffer) => {
    byteCount += chunk.length;
    if (byteCount < MAX_BYTES_PER_ITERATION) return;
    byteCount = 0;
    request.pause();
    lastResumption = lastResumption.then(() => waitForNextIteration()).then(() => void request.resume());
  });
}

/** Reads the multipart field `file` into `request.file`. Every parser failure is a 4xx, which clients do not retry. */
export const readPhotoUpload: RequestHandler = (request, response, next) => {
  void parseMultipart(request, response, (error: unknown) => {
    if (!error) return next();
    next(
      error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE'
        ? new ApiError(413, 'photo_too_large', `file exceeds ${MAX_PHOTO_BYTES} bytes`)
        : new ApiError(400, 'malformed_request', 'The multipart body is malformed'),
    );
  });
  throttleUpload(request);
};
