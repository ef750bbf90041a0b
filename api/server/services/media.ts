import { randomUUID } from 'node:crypto';
import type { Photo } from '@shotline/core/media/photos';
import { ApiError, createValidationError } from '../lib/apiError.ts';
import type { ServerContext } from '../lib/context.ts';
import type { Transaction } from '../lib/database.ts';
import { encodeImage } from '../lib/imageEncoder.ts';
import { findMedia, insertMedia, lockStorageKey, renewMedia } from '../repositories/media.ts';
import { replaceAttachablePhotos, type PhotoParent } from '../repositories/photos.ts';

/** Re-encodes and stores an image. Repeating a call with the same `ownerId` and `storageKey` returns the first result. */
export async function storeMedia(
  { database, mediaStore, logger }: Pick<ServerContext, 'database' | 'mediaStore' | 'logger'>,
  ownerId: string | null,
  input: Buffer,
  storageKey: string = randomUUID(),
): Promise<Photo> {
  const { files, width, height } = await encodeImage(input);
  return database.runTransaction(async (transaction) => {
    await lockStorageKey(transaction, storageKey);
    if (await insertMedia(transaction, { storageKey, ownerId, width, height })) {
      await mediaStore.writeFiles(storageKey, files).catch((error: unknown) => {
        logger.error({ error }, 'Writing to MEDIA_DIRECTORY failed');
        throw new ApiError(503, 'service_unavailable', 'Media storage is unavailable');
      });
      return { storageKey, width, height };
    }
    const existingPhoto = await renewMedia(transaction, storageKey, ownerId);
    if (!existingPhoto) throw new ApiError(409, 'media_id_conflict', `mediaId ${storageKey} is in use`);
    return existingPhoto;
  });
}

/** Deletes the files of a deleted media row, unless a phone has since uploaded the same `mediaId` again. */
export function deleteMediaFiles({ database, mediaStore }: ServerContext, storageKey: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await lockStorageKey(transaction, storageKey);
    if (!(await findMedia(transaction, storageKey))) await mediaStore.deleteFiles(storageKey);
  });
}

/** Sets the parent's photos. Throws 422 on `fieldName` unless each key is an upload of `userId` or already on `parent`. */
export async function attachPhotos(
  transaction: Transaction,
  userId: string,
  parent: PhotoParent,
  storageKeys: string[],
  fieldName = 'photoKeys',
): Promise<void> {
  if ((await replaceAttachablePhotos(transaction, userId, parent, storageKeys)) < new Set(storageKeys).size)
    throw createValidationError({ [fieldName]: { code: 'photo_unavailable' } });
}
