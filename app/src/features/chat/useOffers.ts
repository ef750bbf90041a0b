import type { OfferInput } from '@shotline/core/chat/schemas';
import type { Offer, OfferAction } from '@shotline/core/chat/types';
import { useMutation, useQueryClient, type QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useHttpClient, useSyncEngine } from '@/hooks/useSyncEngine';
import { invalidateResources } from '@/lib/queryData';
import { postOfferAction, putOffer } from '@/services/conversations';

/** Also runs after a refusal, which means that the screen showed an outdated offer or listing. */
function refreshNegotiation(queryClient: QueryClient): void {
  void invalidateResources(queryClient, ['conversations', 'listings']);
}

/** Repeating the returned function with the same price reuses the offer id, so a retry makes one offer. */
export function useMakeOffer(conversationId: string): (input: OfferInput) => Promise<Offer> {
  const { http, createId } = useSyncEngine();
  const queryClient = useQueryClient();
  const lastAttemptRef = useRef<Pick<Offer, 'id' | 'priceCents'>>(null);
  return (input) => {
    const { priceCents } = input;
    const offerId = lastAttemptRef.current?.priceCents === priceCents ? lastAttemptRef.current.id : createId();
    lastAttemptRef.current = { id: offerId, priceCents };
    return putOffer(http, conversationId, offerId, input).finally(() => refreshNegotiation(queryClient));
  };
}

export function useOfferAction(offerId: string): UseMutationResult<Offer, Error, OfferAction> {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (action) => postOfferAction(http, offerId, action),
    onSettled: () => refreshNegotiation(queryClient),
  });
}
