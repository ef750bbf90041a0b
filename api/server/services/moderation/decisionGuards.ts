import { ApiError } from '../../lib/apiError.ts';
import type { Viewer } from '../../lib/context.ts';

/** Throws 403 when the item concerns the moderator, `subjectId` being the member it concerns. */
export function assertNotOwnItem(moderator: Viewer, itemId: string, subjectId: string | null): void {
  if (subjectId === moderator.id)
    throw new ApiError(
      403,
      'own_moderation_item',
      `Item ${itemId} concerns the caller; another moderator must decide it`,
    );
}

export function createAlreadyDecidedError(itemId: string, state: string): ApiError {
  return new ApiError(409, 'already_decided', `Item ${itemId} is already ${state}`);
}
