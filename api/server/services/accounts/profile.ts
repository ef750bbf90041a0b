import type { AccountUpdate } from '@shotline/core/members/schemas';
import type { Account } from '@shotline/core/members/types';
import { createForbiddenError } from '../../lib/apiError.ts';
import type { ServerContext } from '../../lib/context.ts';
import { updateProfile } from '../../repositories/accounts/profiles.ts';
import { enqueueJob } from '../../repositories/jobQueue.ts';
import { attachPhotos } from '../media.ts';
import { runAccountChange } from './accountChange.ts';

export function saveProfile(context: ServerContext, userId: string, update: AccountUpdate): Promise<Account> {
  return runAccountChange(context, userId, async (transaction, account) => {
    if (update.reviewsEnabled && !account.isPro) throw createForbiddenError('reviewsEnabled requires a PRO account');
    const { avatarKey = account.avatarKey, displayName = account.displayName } = update;
    const isAvatarChanged = avatarKey !== account.avatarKey;
    if (isAvatarChanged)
      await attachPhotos(
        transaction,
        userId,
        { type: 'avatar', id: userId },
        avatarKey ? [avatarKey] : [],
        'avatarKey',
      );
    await updateProfile(transaction, userId, { ...update, displayName });
    if (isAvatarChanged || displayName !== account.displayName)
      await enqueueJob(transaction, 'publish_member_change', { userId });
  });
}
