import type { Photo } from '@shotline/core/media/photos';
import { millisecondsInDay } from 'date-fns/constants';
import { RequestError } from '@/lib/errors';
import { uploadMedia } from '@/services/media';
import { getCollection } from './localStore';
import { buildDequeueOperation, buildEnqueueOperations, getPhotoEntryId } from './outbox';
import type { LocalOperation, LocalState, OutboxRequest, SyncContext, SyncModule } from './types';

/** A photo whose file is in the PhotoFileStore. */
interface LocalPhoto extends Photo {
  /** When the photo was added or last passed maintainLocalPhotos, in epoch milliseconds. */
  checkedAt: number;
  /** True once the server has acknowledged a record that holds the photo. */
  isAttached: boolean;
}

declare module './types' {
  interface LocalCollections {
    photos: LocalPhoto;
  }
}

/** Shorter than the server's 30-day retention of unreferenced uploads. */
const MAINTENANCE_AGE_MS = 14 * millisecondsInDay;

function buildUploadRequest(storageKey: string): OutboxRequest<'photo'> {
  return { id: getPhotoEntryId(storageKey), kind: 'photo', payload: { storageKey } };
}

function buildUploadOperations(context: SyncContext, state: LocalState, photo: Photo): LocalOperation[] {
  const { storageKey } = photo;
  return [
    {
      collection: 'photos',
      key: storageKey,
      value: { ...photo, checkedAt: context.getServerTime(), isAttached: false },
    },
    ...buildEnqueueOperations(state, [buildUploadRequest(storageKey)]),
  ];
}

/** Queues another upload of each of `storageKeys` that has a local file and no queued upload. */
export function buildReuploadOperations(state: LocalState, storageKeys: string[]): LocalOperation[] {
  const requests = storageKeys.filter((key) => getCollection(state, 'photos').has(key)).map(buildUploadRequest);
  return buildEnqueueOperations(
    state,
    requests.filter(({ id }) => !getCollection(state, 'outbox').has(id)),
  );
}

/** Moves a resized image into durable storage and queues its upload. */
export async function addLocalPhoto(
  context: SyncContext,
  image: { uri: string; width: number; height: number },
): Promise<Photo> {
  const photo = { storageKey: context.createId(), width: image.width, height: image.height };
  await context.photoFileStore.saveFile(context.accountId, photo.storageKey, image.uri);
  await context.store.write((state) => buildUploadOperations(context, state, photo));
  return photo;
}

/** Marks the uploaded photos among `storageKeys` as held by an acknowledged record. */
export function buildPhotoAttachOperations(state: LocalState, storageKeys: string[]): LocalOperation[] {
  return storageKeys.flatMap((key): LocalOperation[] => {
    const photo = getCollection(state, 'photos').get(key);
    const isUploaded = !getCollection(state, 'outbox').has(getPhotoEntryId(key));
    return photo && isUploaded && !photo.isAttached
      ? [{ collection: 'photos', key, value: { ...photo, isAttached: true } }]
      : [];
  });
}

async function uploadPhoto(context: SyncContext, { storageKey }: { storageKey: string }): Promise<void> {
  const file = await context.photoFileStore.getUploadPart(context.accountId, storageKey);
  if (!file)
    throw new RequestError(410, { code: 'photo_unreadable', message: `No local file for storageKey ${storageKey}` });
  try {
    await uploadMedia(context.http, storageKey, file, (fraction) =>
      context.uploadProgress.setState({ [storageKey]: fraction }),
    );
    context.uploadProgress.setState({ [storageKey]: undefined });
  } catch (error) {
    context.uploadProgress.setState({ [storageKey]: 'failed' });
    throw error;
  }
}

/** Uploads the photos that are still queued, and rejects if one fails. */
export async function completePhotoUploads(context: SyncContext, storageKeys: string[]): Promise<void> {
  for (const storageKey of storageKeys) {
    const entryId = getPhotoEntryId(storageKey);
    if (!getCollection(context.store.getState(), 'outbox').has(entryId)) continue;
    await uploadPhoto(context, { storageKey });
    await context.store.write(() => [buildDequeueOperation(entryId)]);
  }
}

/** Runs a write that bypasses the outbox after the uploads of `storageKeys`, then marks those photos as attached. */
export async function sendWithPhotos<Result>(
  context: SyncContext,
  storageKeys: string[],
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  await completePhotoUploads(context, storageKeys);
  const result = await sendRequest();
  // The server has the write, so a local failure must not report it as unsaved.
  await context.store.write((state) => buildPhotoAttachOperations(state, storageKeys)).catch(context.reportError);
  return result;
}

/**
 * Deletes old local photos that no local record or form draft mentions, and queues those that are
 * mentioned but unattached again, because the server deletes an upload that stays unreferenced.
 */
export async function maintainLocalPhotos(context: SyncContext, serializedDrafts: string[]): Promise<void> {
  const deletedKeys: string[] = [];
  await context.store.write((state) => {
    const { photos, outbox, ...otherCollections } = state;
    const oldPhotos = [...(photos?.values() ?? [])].filter(
      (photo) => context.getServerTime() - photo.checkedAt > MAINTENANCE_AGE_MS,
    );
    if (oldPhotos.length === 0) return [];
    const referenceText = JSON.stringify([
      serializedDrafts,
      [...(outbox?.values() ?? [])].map((entry) => entry.photoKeys),
      Object.values<ReadonlyMap<string, unknown>>(otherCollections).map((records) => [...records.values()]),
    ]);
    return oldPhotos.flatMap((photo): LocalOperation[] => {
      const key = photo.storageKey;
      if (!referenceText.includes(key)) {
        deletedKeys.push(key);
        return [{ collection: 'photos', key, value: null }, buildDequeueOperation(getPhotoEntryId(key))];
      }
      return photo.isAttached
        ? [{ collection: 'photos', key, value: { ...photo, checkedAt: context.getServerTime() } }]
        : buildUploadOperations(context, state, photo);
    });
  });
  await Promise.all(deletedKeys.map((storageKey) => context.photoFileStore.deleteFile(context.accountId, storageKey)));
}

export const photoSyncModule: SyncModule = { handlers: { photo: uploadPhoto } };
