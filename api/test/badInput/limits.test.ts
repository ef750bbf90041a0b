import { randomUUID } from 'node:crypto';
import { crc32, gzipSync } from 'node:zlib';
import { MAX_JSON_BODY_BYTES } from '@shotline/core/common/limits';
import { MAX_PHOTO_BYTES } from '@shotline/core/media/photos';
import { createImageForm } from '@shotline/dev/server/apiClient';
import { createTestImage } from '@shotline/dev/testing/testServer';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createTableVersionReader } from '../access/tableVersions.ts';
import { setUpServer } from '../setUpServer.ts';
import { getRunParameters } from './arbitraries.ts';

/** Processor time of client and server together. Unlike elapsed time, it does not depend on the machine's load. */
const MAX_REFUSAL_CPU_MS = 1000;
const MAX_REFUSAL_MEMORY_BYTES = 200 * 1024 * 1024;
const MAX_ERROR_BODY_LENGTH = 4000;

const server = await setUpServer();
const member = await server.createMember();
const readTableVersions = await createTableVersionReader(server);

async function putDiveJson(body: BodyInit, headers = {}) {
  const response = await fetch(`${server.url}/dives/${randomUUID()}`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${member.token}`, 'Content-Type': 'application/json', ...headers },
    body,
  });
  return { status: response.status, body: await response.json() };
}

function postImage(image: Uint8Array, fields: Record<string, string> = {}) {
  const form = createImageForm(image);
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return member.request('POST', '/media', form);
}

/** A PNG of a few hundred bytes whose header declares `sideLength` by `sideLength` pixels. */
async function createOversizedPng(sideLength: number) {
  const image = await sharp(await createTestImage())
    .png()
    .toBuffer();
  const header = image.subarray(image.indexOf('IHDR'));
  header.writeUInt32BE(sideLength, 4);
  header.writeUInt32BE(sideLength, 8);
  header.writeUInt32BE(crc32(header.subarray(0, 17)), 17);
  return image;
}

test.each([
  [
    'a JSON body over the byte limit',
    413,
    () => putDiveJson(JSON.stringify({ notes: 'x'.repeat(MAX_JSON_BODY_BYTES) })),
  ],
  [
    'a gzip body that expands to 1 GB',
    413,
    () => putDiveJson(Buffer.concat(Array(1000).fill(gzipSync(' '.repeat(1e6)))), { 'Content-Encoding': 'gzip' }),
  ],
  ['a body that is not the declared gzip', 400, () => putDiveJson('{}', { 'Content-Encoding': 'gzip' })],
  ['a number that overflows a double', 422, () => putDiveJson('{"maxDepthM":1e999}')],
  ['arrays nested 2,000 deep', 422, () => putDiveJson(`{"notes":${'['.repeat(2000)}${']'.repeat(2000)}}`)],
  ['arrays nested 100,000 deep', 422, () => putDiveJson(`{"notes":${'['.repeat(1e5)}${']'.repeat(1e5)}}`)],
  ['objects nested 40,000 deep', 422, () => putDiveJson(`{"notes":${'{"a":'.repeat(4e4)}1${'}'.repeat(4e4)}}`)],
  ['a list of 120,000 invalid items', 422, () => putDiveJson(JSON.stringify({ photoKeys: Array(120_000).fill(1) }))],
  ['20,000 unknown fields', 422, () => putDiveJson(JSON.stringify({ ...Array(20_000).fill(1) }))],
  ['a repeated query parameter', 422, () => member.request('GET', '/sites?countryCode=MT&countryCode=EG')],
  [
    'a field that shadows toString',
    422,
    () => member.request('PUT', `/posts/${randomUUID()}`, { text: '', photoKeys: { length: { toString: 1 } } }),
  ],
  ['a file over the byte limit', 413, () => postImage(Buffer.alloc(MAX_PHOTO_BYTES + 1))],
  ['an image of 2,500 megapixels', 413, async () => postImage(await createOversizedPng(50_000))],
  [
    'a multipart field with a huge index',
    400,
    async () => postImage(await createTestImage(), { 'mediaId[99999999]': 'x' }),
  ],
])('refuses %s with %i, in bounded time and memory', async (_description, expectedStatus, sendRequest) => {
  const tableVersions = await readTableVersions();
  const initialMemoryBytes = process.memoryUsage.rss();
  const initialUsage = process.cpuUsage();

  const { status, body } = await sendRequest();

  expect(status).toBe(expectedStatus);
  expect(process.cpuUsage(initialUsage).user / 1000).toBeLessThan(MAX_REFUSAL_CPU_MS);
  expect(process.memoryUsage.rss() - initialMemoryBytes).toBeLessThan(MAX_REFUSAL_MEMORY_BYTES);
  expect(JSON.stringify(body.error).length).toBeLessThan(MAX_ERROR_BODY_LENGTH);
  expect(await readTableVersions()).toEqual(tableVersions);
});

test.each(['jpeg', 'png', 'webp'] as const)(
  'a truncated %s file is refused, and a corrupted one refused or re-encoded',
  async (format) => {
    const pixels = Buffer.from(Array.from({ length: 64 * 48 * 3 }, (_value, index) => (index * index) % 251));
    const image = await sharp(pixels, { raw: { width: 64, height: 48, channels: 3 } })
      .toFormat(format)
      .toBuffer();
    // A cut in the last bytes removes only the format's end marker.
    const offsetArbitrary = fc.oneof(fc.nat(40), fc.nat(image.length - 40));

    const property = fc.asyncProperty(offsetArbitrary, fc.nat(255), async (offset, byte) => {
      const tableVersions = await readTableVersions();
      expect((await postImage(image.subarray(0, offset))).status).toBe(415);
      expect(await readTableVersions()).toEqual(tableVersions);

      const { status, body } = await postImage(image.with(offset, byte));
      if (status === 200)
        expect((await sharp(await member.get(`/media/${body.storageKey}`)).metadata()).width).toBe(body.width);
      else expect([413, 415]).toContain(status);
    });
    await fc.assert(property, getRunParameters(3));
  },
);

test.each([{ Range: 'bytes=999999-' }, { 'If-Match': '"other"' }])(
  'a media request with %j is refused in the error format',
  async (headers) => {
    const response = await fetch(`${server.url}/media/${(await member.uploadPhoto()).storageKey}`, {
      headers: { Authorization: `Bearer ${member.token}`, ...headers },
    });
    expect(response.headers.get('content-type')).toContain('json');
    expect(response.headers.get('cache-control')).toBe('no-store');
    expect(await response.json()).toMatchObject({ error: { code: 'malformed_request' } });
  },
);

test('a phone change that the code limit refuses leaves the number unchanged', async () => {
  for (let index = 0; index < 5; index++) await member.put('/me/phone', { phone: `+3569912345${index}` });
  expect((await member.request('PUT', '/me/phone', { phone: '+35699123459' })).status).toBe(429);
  expect((await member.get('/me')).phone).toBe('+35699123454');
});
