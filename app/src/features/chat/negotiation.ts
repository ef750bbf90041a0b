import type { Conversation } from '@shotline/core/chat/types';

/** True when an offer can be made or accepted. */
export function canNegotiate({ listing, otherMember, isBlockedByViewer }: Conversation): boolean {
  return listing?.status === 'available' && otherMember !== null && !isBlockedByViewer;
}
