import type { Message, MessageAck, ReadReceipt } from '../chat/types.ts';
import type { Notification } from '../notifications/types.ts';

/** Payload of each event that the server emits. */
export interface ServerEventPayloads {
  /** The member's account changed; the client refetches it. */
  'account:changed': Record<string, never>;
  'notification:new': Notification;
  /** Notifications were read or removed; the client refetches its list and unread count. */
  'notification:changed': Record<string, never>;
  /** The member's logbook or tag inbox has a new revision; the client pulls changes. */
  'logbook:changed': Record<string, never>;
  /** The outcome of `message:send`, to the sending socket only. */
  'message:ack': MessageAck;
  'message:new': Message;
  /** A stored message's offer changed state, or a moderator hid it. */
  'message:changed': Message;
  'message:read': ReadReceipt;
  /** The conversation's listing or members changed; the client refetches it. */
  'conversation:changed': { conversationId: string };
  /** The socket may have missed events; the client catches up as it does after a connect. */
  'resync:required': Record<string, never>;
}

export type ServerEventName = keyof ServerEventPayloads;
