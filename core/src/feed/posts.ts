import { object, string, type InferType } from 'yup';
import { MAX_LONG_TEXT_LENGTH } from '../common/limits.ts';
import { createTextSchema, uuidListSchema } from '../common/schemas.ts';
import { VISIBILITIES, type Visibility } from '../common/visibility.ts';
import type { Photo } from '../media/photos.ts';
import type { Member } from '../members/types.ts';

export const MAX_POST_PHOTOS = 10;

export const postInputSchema = object({
  text: createTextSchema(MAX_LONG_TEXT_LENGTH)
    .defined()
    .test('post_empty', (text, { parent }) => text?.trim() !== '' || parent.photoKeys?.length > 0),
  visibility: string().oneOf(VISIBILITIES).required(),
  photoKeys: uuidListSchema.max(MAX_POST_PHOTOS).nullable(),
});

export type PostInput = InferType<typeof postInputSchema>;

export interface Post {
  id: string;
  ownerId: string;
  owner: Member;
  text: string;
  visibility: Visibility;
  photos: Photo[];
  /** True after a moderator hid the post; only its owner still receives it. */
  isHidden: boolean;
  createdAt: string;
}
