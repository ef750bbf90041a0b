import { readdir, readFile } from 'node:fs/promises';
import { MAX_DIVE_PHOTOS } from '@shotline/core/dives/limits';
import { PHOTO_SIDE_LENGTHS } from '@shotline/core/media/photos';
import { getTestDataPath, HAS_TEST_DATA } from '@shotline/dev/testing/testData';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { addPhotos, createPhotoFile, getButton, getVisibleText } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { fetchLogbook, REQUIRED_FIGURES, submitDive } from './support/logbook.ts';

const PROCESSING_TIMEOUT_MS = 90_000;
const SAMPLE_SIDE_LENGTH = 16;

/** Mean absolute difference of the sRGB channels, on a scale of 0 to 255. */
const MAX_COLOR_DIFFERENCE = 2;

/** For CMYK without a profile, sharp assumes a press profile and Chromium converts arithmetically. */
const MAX_CMYK_COLOR_DIFFERENCE = 20;

/** Inserts a Display P3 profile as an APP2 segment. sharp's withIccProfile would also convert the samples. */
async function assignDisplayP3Profile(jpeg: Buffer): Promise<Buffer> {
  const { icc } = await sharp(await sharp(jpeg).resize(1).withIccProfile('p3').toBuffer()).metadata();
  const segment = Buffer.concat([Buffer.from('\xff\xe2\0\0ICC_PROFILE\0\x01\x01', 'latin1'), icc as Buffer]);
  segment.writeUInt16BE(segment.length - 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
}

/** The file as an upright JPEG, decoded without the browser. */
async function decodeReference(filePath: string): Promise<Buffer> {
  if (!filePath.endsWith('.heic')) return sharp(filePath).autoOrient().jpeg({ quality: 95 }).toBuffer();
  const { width, height, data } = await decodeHeic({ buffer: await readFile(filePath) });
  const image = sharp(data, { raw: { width, height, channels: 4 } });
  return assignDisplayP3Profile(await image.jpeg({ quality: 95 }).toBuffer());
}

async function measureColorDifference(firstImage: Buffer, secondImage: Buffer): Promise<number> {
  const readSamples = (image: Buffer) =>
    sharp(image)
      .resize(SAMPLE_SIDE_LENGTH, SAMPLE_SIDE_LENGTH, { fit: 'fill', fastShrinkOnLoad: false })
      .raw()
      .toBuffer();
  const [firstSamples, secondSamples] = [await readSamples(firstImage), await readSamples(secondImage)];
  const sum = firstSamples.reduce((total, value, index) => total + Math.abs(value - secondSamples.readUInt8(index)), 0);
  return sum / firstSamples.length;
}

test('a photo of 15 MB is resized to 2048 px on the device, and a larger one is refused', async ({
  server,
  openDevice,
}) => {
  const { page, setOnline } = await openDevice({ member: await server.createMember(), path: '/dives/new' });
  // The server resizes too, so only an offline device proves that the app does.
  setOnline(false);
  const file = await createPhotoFile();
  const jpeg = await sharp(file.buffer).resize(1500, 3000).toBuffer();
  const padFile = (byteCount: number) => ({ ...file, buffer: Buffer.concat([jpeg], byteCount) });
  const maxByteCount = 15 * 1024 * 1024;

  await addPhotos(page, padFile(maxByteCount + 1));
  await expect(getVisibleText(page, 'That photo is too large. The limit is 15 MB.')).toBeVisible();
  await addPhotos(page, padFile(maxByteCount));
  const image = getButton(page, 'Photo 1').locator('img');
  await expect(image).toHaveJSProperty('naturalHeight', 2048, { timeout: PROCESSING_TIMEOUT_MS });
  await expect(image).toHaveJSProperty('naturalWidth', 1024);
  await expect(getButton(page, 'Photo 2')).toBeHidden();
});

test('real photos arrive upright, in their colours, resized and without metadata', async ({ server, openDevice }) => {
  test.skip(!HAS_TEST_DATA, 'TEST_DATA_DIRECTORY is not set');
  test.slow();
  const member = await server.createMember();
  const { page } = await openDevice({ member, path: '/logbook' });
  const fileNames = (await readdir(getTestDataPath('photos'))).filter((name) => /\.(jpg|heic)$/.test(name));
  const filePaths = fileNames.map((name) => getTestDataPath('photos', name));
  expect(filePaths).not.toEqual([]);

  for (let diveIndex = 0; diveIndex * MAX_DIVE_PHOTOS < filePaths.length; diveIndex++) {
    const divePaths = filePaths.slice(diveIndex * MAX_DIVE_PHOTOS, (diveIndex + 1) * MAX_DIVE_PHOTOS);
    await getButton(page, 'Log dive').click();
    await addPhotos(page, divePaths);
    await expect(getButton(page, `Photo ${divePaths.length}`)).toBeVisible({ timeout: PROCESSING_TIMEOUT_MS });
    await submitDive(page, { ...REQUIRED_FIGURES, Date: `${2025 - diveIndex}-08-09` });
  }
  const fetchPhotos = async () => (await fetchLogbook(member)).flatMap((dive) => dive.photos);
  await expect.poll(fetchPhotos, { timeout: PROCESSING_TIMEOUT_MS }).toHaveLength(filePaths.length);
  const photos = await fetchPhotos();

  for (const [index, filePath] of filePaths.entries()) {
    const image: Buffer = await member.get(`/media/${photos[index]?.storageKey}`);
    const referenceImage = await decodeReference(filePath);
    const { width, height, exif, xmp } = await sharp(image).metadata();
    const reference = await sharp(referenceImage).metadata();
    const expectedSideLength = Math.min(PHOTO_SIDE_LENGTHS.full, Math.max(reference.width, reference.height));
    expect.soft([exif, xmp], filePath).toEqual([undefined, undefined]);
    expect.soft(Math.max(width, height), filePath).toBe(expectedSideLength);
    expect.soft(width / height, filePath).toBeCloseTo(reference.width / reference.height, 2);
    const { space } = await sharp(filePath).metadata();
    expect
      .soft(await measureColorDifference(image, referenceImage), filePath)
      .toBeLessThan(space === 'cmyk' ? MAX_CMYK_COLOR_DIFFERENCE : MAX_COLOR_DIFFERENCE);
  }
});
