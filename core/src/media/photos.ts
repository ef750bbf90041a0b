import { object, string } from 'yup';
import { uuidSchema } from '../common/schemas.ts';

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 100_000_000;

export const PHOTO_SIZES = ['thumbnail', 'medium', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** Maximum length of the long side, in pixels. */
export const PHOTO_SIDE_LENGTHS: Record<PhotoSize, number> = { thumbnail: 480, medium: 1200, full: 2048 };

/** `storageKey` is a UUID. It equals the upload's `mediaId`, so the app knows it before the upload. */
export interface Photo {
  storageKey: string;
  width: number;
  height: number;
}

export const mediaUploadSchema = object({ mediaId: uuidSchema });
export const mediaQuerySchema = object({ size: string().oneOf(PHOTO_SIZES).default('full') });
