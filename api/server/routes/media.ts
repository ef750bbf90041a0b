import { mediaQuerySchema, mediaUploadSchema } from '@shotline/core/media/photos';
import type { Router } from 'express';
import { createNotFoundError, createValidationError } from '../lib/apiError.ts';
import type { ServerContext } from '../lib/context.ts';
import { parseBody, parseIdParameter, parseQuery } from '../lib/input.ts';
import { readPhotoUpload } from '../middleware/photoUpload.ts';
import { canReadMedia } from '../repositories/mediaAccess.ts';
import { isReportedPhoto } from '../repositories/moderation/reports.ts';
import { storeMedia } from '../services/media.ts';

export function registerMediaRoutes(router: Router, context: ServerContext): void {
  router.post('/media', readPhotoUpload, async (request, response) => {
    if (!request.file) throw createValidationError({ file: { code: 'required' } });
    const { mediaId } = parseBody(mediaUploadSchema, request.body);
    response.json(await storeMedia(context, request.viewer.id, request.file.buffer, mediaId));
  });

  router.get('/media/:storageKey', async (request, response) => {
    const storageKey = parseIdParameter(request, 'storageKey');
    const { size } = parseQuery(mediaQuerySchema, request.query);
    const isReadable =
      (await canReadMedia(context.database, request.viewer, storageKey)) ||
      (request.viewer.role === 'moderator' && (await isReportedPhoto(context.database, storageKey)));
    if (!isReadable) throw createNotFoundError('Media', storageKey);
    response.vary('Authorization').sendFile(context.mediaStore.getFilePath(storageKey, size), {
      dotfiles: 'allow',
      headers: { 'Cache-Control': 'private, max-age=86400' },
    });
  });
}
