import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { expect, onTestFinished, test } from 'vitest';
import { addCachedMessage, getMessagesKey } from './chatCache';

const createMessage = (sequence) => ({ id: `message-${sequence}`, conversationId: 'conversation', sequence });

function observeThread() {
  const queryClient = new QueryClient();
  const responders = [];
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: getMessagesKey('conversation'),
    queryFn: () => new Promise((resolve) => responders.push(resolve)),
    initialPageParam: null,
    getNextPageParam: () => null,
  });
  onTestFinished(observer.subscribe(() => undefined));
  return {
    responders,
    pushMessage: (sequence) => addCachedMessage(queryClient, createMessage(sequence)),
    listSequences: () => observer.getCurrentResult().data?.pages[0].items.map(({ sequence }) => sequence),
    async resolveRequest(requestIndex, sequences) {
      await expect.poll(() => responders[requestIndex]).toBeDefined();
      responders[requestIndex]({ items: sequences.map(createMessage), nextCursor: null });
    },
  };
}

test('a message pushed during the first load is not lost to the older response', async () => {
  const thread = observeThread();
  thread.pushMessage(2);
  await thread.resolveRequest(0, [1]);
  await thread.resolveRequest(1, [2, 1]);
  await expect.poll(thread.listSequences).toEqual([2, 1]);
});

test('the next sequence is added once without a request, and a gap is refetched', async () => {
  const thread = observeThread();
  await thread.resolveRequest(0, [1]);
  await expect.poll(thread.listSequences).toEqual([1]);
  thread.pushMessage(2);
  thread.pushMessage(2);
  await expect.poll(thread.listSequences).toEqual([2, 1]);
  expect(thread.responders).toHaveLength(1);

  thread.pushMessage(4);
  await thread.resolveRequest(1, [4, 3, 2, 1]);
  await expect.poll(thread.listSequences).toEqual([4, 3, 2, 1]);
});
