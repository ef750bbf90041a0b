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
}

export type ServerEventName = keyof ServerEventPayloads;
