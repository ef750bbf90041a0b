import { MAX_PHOTO_PIXELS, PHOTO_SIDE_LENGTHS, type PhotoSize } from '@shotline/core/media/photos';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from './apiError.ts';

interface EncodedImage {
  width: number;
  height: number;
  files: Record<PhotoSize, Buffer>;
}

const JPEG_QUALITY = 82;
const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];

function rejectUnsupportedImage(): never {
  throw new ApiError(415, 'unsupported_image', 'file is not a complete JPEG, PNG or WebP image');
}

function resizeImage(image: Sharp, size: PhotoSize): Sharp {
  return image.resize(PHOTO_SIDE_LENGTHS[size], PHOTO_SIDE_LENGTHS[size], { fit: 'inside', withoutEnlargement: true });
}

/** Re-encodes `input` as upright sRGB JPEGs without metadata, one for each size. */
export async function encodeImage(input: Buffer): Promise<EncodedImage> {
  if (input.length === 0) rejectUnsupportedImage();
  const metadata = await sharp(input, { limitInputPixels: false }).metadata().catch(rejectUnsupportedImage);
  if (!SUPPORTED_FORMATS.includes(metadata.format)) rejectUnsupportedImage();
  if (metadata.width * metadata.height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      413,
      'photo_too_large',
      `file is ${metadata.width}x${metadata.height}; the limit is ${MAX_PHOTO_PIXELS} pixels`,
    );
  }
  const { data, info } = await resizeImage(sharp(input, { failOn: 'truncated' }).autoOrient(), 'full')
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(rejectUnsupportedImage);
  const { width, height, channels } = info;
  const encodeSize = (size: PhotoSize): Promise<Buffer> =>
    resizeImage(sharp(data, { raw: { width, height, channels } }), size)
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  const [thumbnail, medium, full] = await Promise.all([
    encodeSize('thumbnail'),
    encodeSize('medium'),
    encodeSize('full'),
  ]);
  return { width, height, files: { thumbnail, medium, full } };
}
