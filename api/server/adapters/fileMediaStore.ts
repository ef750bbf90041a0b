import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PHOTO_SIZES, type PhotoSize } from '@shotline/core/media/photos';
import type { MediaStore } from '../lib/context.ts';

/** Stores each photo as `<mediaDirectory>/<first two key characters>/<storageKey>-<size>.jpg`. */
export function createFileMediaStore(mediaDirectory: string): MediaStore {
  function getFilePath(storageKey: string, size: PhotoSize): string {
    return path.resolve(mediaDirectory, storageKey.slice(0, 2), `${storageKey}-${size}.jpg`);
  }

  return {
    getFilePath,
    async writeFiles(storageKey, files) {
      await mkdir(path.dirname(getFilePath(storageKey, 'full')), { recursive: true });
      await Promise.all(
        PHOTO_SIZES.map((size) => writeFile(getFilePath(storageKey, size), files[size], { flush: true })),
      );
    },
    async deleteFiles(storageKey) {
      await Promise.all(PHOTO_SIZES.map((size) => rm(getFilePath(storageKey, size), { force: true })));
    },
  };
}
