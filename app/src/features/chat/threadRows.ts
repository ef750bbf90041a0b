import type { Message } from '@shotline/core/chat/types';
import { isSameDay } from 'date-fns/isSameDay';
import type { MessageEntry, QueuedMessage } from '@/sync/chat/messageOutbox';

export type ThreadMessage = QueuedMessage & Partial<Message>;

export interface ThreadRow {
  message: ThreadMessage;
  /** Present until the server acknowledges the message. */
  entry?: MessageEntry;
  startsDay: boolean;
}

/**
 * The stored `messages` (newest first) in reading order, then the queued ones. An entry whose
 * acknowledgement was lost is shown once, as its stored message.
 */
export function buildThreadRows(messages: Message[], entries: MessageEntry[], hasOlderMessages: boolean): ThreadRow[] {
  const storedIds = new Set(messages.map((message) => message.id));
  return [
    ...messages.map((message) => ({ message })).reverse(),
    ...entries.filter((entry) => !storedIds.has(entry.payload.id)).map((entry) => ({ message: entry.payload, entry })),
  ].map((row, index, rows) => {
    const previousRow = rows[index - 1];
    return {
      ...row,
      startsDay: previousRow ? !isSameDay(previousRow.message.sentAt, row.message.sentAt) : !hasOlderMessages,
    };
  });
}
