import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { createResyncListener } from './queryResync';

test('the first connect keeps a fetched feed, and a reconnect invalidates it', async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['feed', 'list'], []);
  queryClient.setQueryData(['conversations', 'unread-count'], 0);
  await queryClient.prefetchQuery({
    queryKey: ['listings', 'search', {}],
    queryFn: () => Promise.reject(new Error('offline')),
  });
  const listInvalidatedRoots = () =>
    queryClient
      .getQueryCache()
      .findAll({ predicate: ({ state }) => state.isInvalidated })
      .map(({ queryKey }) => queryKey[0]);
  const handleResync = createResyncListener(queryClient);

  handleResync();
  expect(listInvalidatedRoots()).toEqual(['conversations', 'listings']);
  handleResync();
  expect(listInvalidatedRoots()).toEqual(['feed', 'conversations', 'listings']);
});
