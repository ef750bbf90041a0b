import { dehydrate, QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { serializeCache } from './querySerialization';

test('keeps the newest queries that fit, with the first two pages of a list', () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['oldest'], 'a'.repeat(400_000), { updatedAt: 1 });
  queryClient.setQueryData(['list'], { pages: [['"$&'], [2], [3]], pageParams: [null, 'b', 'c'] }, { updatedAt: 3 });
  queryClient.setQueryData(['older'], 'b'.repeat(400_000), { updatedAt: 2 });

  const cacheText = serializeCache({ buster: '1.0.0', timestamp: 4, clientState: dehydrate(queryClient) });
  const listState = { data: { pages: [['"$&'], [2]], pageParams: [null, 'b'] }, isInvalidated: true };
  expect(JSON.parse(cacheText)).toMatchObject({
    buster: '1.0.0',
    timestamp: 4,
    clientState: { mutations: [], queries: [{ queryKey: ['list'], state: listState }, { queryKey: ['older'] }] },
  });
});
