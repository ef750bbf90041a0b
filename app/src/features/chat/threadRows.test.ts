import { expect, test } from 'vitest';
import { buildThreadRows } from './threadRows';

const createMessage = (id, day) => ({ id, sentAt: new Date(2026, 9, day, 12).toISOString() });
const MESSAGES = [createMessage('c', 2), createMessage('b', 1), createMessage('a', 1)];

test('lists stored messages oldest first, then queued ones, and a stored entry once', () => {
  const entries = [{ payload: createMessage('c', 2) }, { payload: createMessage('d', 2) }];
  expect(buildThreadRows(MESSAGES, entries, false).map(({ message, entry }) => [message.id, entry])).toEqual([
    ['a', undefined],
    ['b', undefined],
    ['c', undefined],
    ['d', entries[1]],
  ]);
});

test.each([false, true])('separates days, with hasOlderMessages %s', (hasOlderMessages) => {
  expect(buildThreadRows(MESSAGES, [], hasOlderMessages).map((row) => row.startsDay)).toEqual([
    !hasOlderMessages,
    false,
    true,
  ]);
});
