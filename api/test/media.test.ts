import { waitForJobs } from '@shotline/dev/testing/waitForJobs';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { MAX_PHOTO_BYTES } from '@shotline/core/media/photos';
import { createImageForm } from '@shotline/dev/server/apiClient';
import { createTestImage } from '@shotline/dev/testing/testServer';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { enqueueJob } from '../server/repositories/jobQueue.ts';
import { replacePhotos } from '../server/repositories/photos.ts';
import { setUpServer } from './setUpServer.ts';

const server = await setUpServer();
const owner = await server.createMember();
const stranger = await server.createMember();

test('stores an upload upright, without metadata, in three sizes', async () => {
  const image = await sharp(await createTestImage(3000, 2000))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '36/1 0/1 0/1' } })
    .toBuffer();
  const photo = await owner.uploadImage(image);
  expect(photo).toMatchObject({ width: 1365, height: 2048 });
  for (const [size, expectedHeight] of Object.entries({ thumbnail: 480, medium: 1200, full: 2048 })) {
    const { height, exif, orientation } = await sharp(
      await owner.get(`/media/${photo.storageKey}?size=${size}`),
    ).metadata();
    expect({ height, exif, orientation }).toEqual({ height: expectedHeight });
  }
});

test('a repeated mediaId returns the first upload, and conflicts for another member', async () => {
  const mediaId = randomUUID();
  const photo = await owner.post('/media', createImageForm(await createTestImage(), mediaId));
  const otherForm = createImageForm(await createTestImage(10, 10), mediaId);
  expect(await owner.post('/media', otherForm)).toEqual(photo);
  expect((await stranger.request('POST', '/media', otherForm)).status).toBe(409);
  expect((await sharp(await owner.get(`/media/${mediaId}`)).metadata()).width).toBe(64);
});

test('only the uploader reads an unattached photo', async () => {
  const { storageKey } = await owner.uploadPhoto();
  expect((await stranger.request('GET', `/media/${storageKey}`)).status).toBe(404);
  expect((await server.anonymous.request('GET', `/media/${storageKey}`)).status).toBe(401);
});

test.each([
  ['an empty file', 415, async () => Buffer.alloc(0)],
  ['SVG', 415, async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a truncated JPEG', 415, async () => (await createTestImage(2000, 2000)).subarray(0, 5000)],
  ['a file over the byte limit', 413, async () => Buffer.alloc(MAX_PHOTO_BYTES + 1)],
])('refuses %s with %i', async (_description, expectedStatus, createFile) => {
  expect((await owner.request('POST', '/media', createImageForm(await createFile()))).status).toBe(expectedStatus);
});

test('cleanup deletes a file after 30 days without a reference or a repeated upload', async () => {
  const [expired, referenced, recent] = await Promise.all([
    owner.uploadPhoto(),
    owner.uploadPhoto(),
    owner.uploadPhoto(),
  ]);
  await replacePhotos(server.database, { type: 'avatar', id: owner.id }, [referenced.storageKey]);
  await server.database.execute(sql`UPDATE media SET released_at = now() - interval '31 days'`);
  await owner.post('/media', createImageForm(await createTestImage(), recent.storageKey));
  await enqueueJob(server.database, 'delete_unreferenced_media', {});
  const hasFile = ({ storageKey }) => existsSync(server.context.mediaStore.getFilePath(storageKey, 'full'));
  await expect.poll(() => [expired, referenced, recent].map(hasFile)).toEqual([false, true, true]);
});

test('cleanup keeps the files of a mediaId that was uploaded again before its deletion job ran', async () => {
  const { storageKey } = await owner.uploadPhoto();
  await server.database.execute(sql`DELETE FROM media WHERE storage_key = ${storageKey}`);
  await owner.post('/media', createImageForm(await createTestImage(), storageKey));
  await enqueueJob(server.database, 'delete_media_files', { storageKeys: [storageKey] });
  await waitForJobs(server);
  expect((await owner.request('GET', `/media/${storageKey}`)).status).toBe(200);
});
