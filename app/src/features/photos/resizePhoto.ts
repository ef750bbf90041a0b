import { MAX_PHOTO_BYTES, PHOTO_SIDE_LENGTHS } from '@shotline/core/media/photos';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import type { PickedPhoto } from '@/adapters/types';
import { AppError } from '@/lib/errors';

const JPEG_QUALITY = 0.85;

/** Converts a picked photo to an upright JPEG whose long side is at most PHOTO_SIDE_LENGTHS.full. */
export async function resizePhoto({ uri, byteCount }: PickedPhoto): Promise<ImageResult> {
  if (byteCount > MAX_PHOTO_BYTES)
    throw new AppError('photo_too_large', `byteCount ${byteCount} exceeds ${MAX_PHOTO_BYTES}`);
  const context = ImageManipulator.manipulate(uri);
  try {
    let image = await context.renderAsync();
    const maxSideLength = PHOTO_SIDE_LENGTHS.full;
    if (Math.max(image.width, image.height) > maxSideLength) {
      // resize() keeps the aspect ratio only when given one side.
      const size = image.width >= image.height ? { width: maxSideLength } : { height: maxSideLength };
      image.release();
      image = await context.resize(size).renderAsync();
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return result;
  } catch (cause) {
    throw new AppError('photo_unreadable', 'The picked file could not be decoded', { cause });
  } finally {
    context.release();
  }
}
