import type { Member, MemberProfile } from '@shotline/core/members/types';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '@/components/ActionMenu';
import { useAccount } from '@/hooks/useAccount';
import { useHttpClient } from '@/hooks/useSyncEngine';
import { removeFollower, setBlocked, setFollowing } from '@/services/members';
import { confirmAction, showErrorToast, showToast } from '@/stores/feedbackStore';
import { getProfileQueryKey, useMemberProfile } from './useMembers';

/** Returns a function that follows or unfollows `userId` and updates the cached profile optimistically. */
export function useSetFollowing(userId: string): (isFollowing: boolean) => void {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  const queryKey = getProfileQueryKey(userId);

  function updateCachedProfile(isFollowing: boolean): void {
    queryClient.setQueryData<MemberProfile>(queryKey, (profile) =>
      profile && profile.isFollowing !== isFollowing
        ? { ...profile, isFollowing, followerCount: profile.followerCount + (isFollowing ? 1 : -1) }
        : profile,
    );
  }

  return useMutation({
    mutationKey: queryKey,
    // Repeated presses reach the server in order.
    scope: { id: `follow:${userId}` },
    mutationFn: (isFollowing: boolean) => setFollowing(http, userId, isFollowing),
    async onMutate(isFollowing) {
      await queryClient.cancelQueries({ queryKey });
      updateCachedProfile(isFollowing);
    },
    onError(error, isFollowing) {
      updateCachedProfile(!isFollowing);
      showErrorToast(error);
    },
    onSettled() {
      // A follow changes which dives and posts are visible. Only the last queued press refetches.
      if (queryClient.isMutating({ mutationKey: queryKey }) === 1) void queryClient.invalidateQueries();
    },
  }).mutate;
}

type RelationshipAction = 'block' | 'unblock' | 'removeFollower';

/** Returns a function that asks for confirmation, then applies `action` to `member`. */
export function useRelationshipAction(): (action: RelationshipAction, member: Member) => void {
  const { t } = useTranslation();
  const http = useHttpClient();
  const queryClient = useQueryClient();

  async function applyAction(action: RelationshipAction, { id, displayName: name }: Member): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`members.${action}.title`, { name }),
      message: t(`members.${action}.message`),
      confirmLabel: t(`members.${action}.label`),
      isDestructive: action !== 'unblock',
    });
    if (!isConfirmed) return;
    await (action === 'removeFollower' ? removeFollower(http, id) : setBlocked(http, id, action === 'block'));
    showToast(t(`members.${action}.done`, { name }));
    await queryClient.invalidateQueries();
  }

  return (action, member) => void applyAction(action, member).catch(showErrorToast);
}

/** The menu action that blocks or unblocks `userId`; false for the caller and while the profile loads. */
export function useBlockAction(userId: string): MenuAction | false {
  const { t } = useTranslation();
  const account = useAccount();
  const { data: profile } = useMemberProfile(userId);
  const applyAction = useRelationshipAction();
  if (!profile || profile.id === account.id) return false;
  const action = profile.isBlocked ? 'unblock' : 'block';
  return {
    label: t(`members.${action}.label`),
    icon: Ban,
    isDestructive: !profile.isBlocked,
    onPress: () => applyAction(action, profile),
  };
}
