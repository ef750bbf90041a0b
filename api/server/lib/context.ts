import type { PhotoSize } from '@shotline/core/media/photos';
import type { MemberRole } from '@shotline/core/members/types';
import type { ServerEventName, ServerEventPayloads } from '@shotline/core/realtime/events';
import type { Logger } from 'pino';
import type { Database } from './database.ts';
import type { RateLimits } from './rateLimits.ts';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailTransport {
  sendMail(message: MailMessage): Promise<void>;
}

export interface SmsMessage {
  /** E.164 phone number. */
  to: string;
  text: string;
}

export interface SmsTransport {
  sendSms(message: SmsMessage): Promise<void>;
}

export interface MediaStore {
  getFilePath(storageKey: string, size: PhotoSize): string;
  writeFiles(storageKey: string, files: Record<PhotoSize, Buffer>): Promise<void>;
  deleteFiles(storageKey: string): Promise<void>;
}

/** Reaches the sockets of every API process. */
export interface Realtime {
  emitToUser<Name extends ServerEventName>(
    userId: string,
    eventName: Name,
    payload: ServerEventPayloads[Name],
    exceptSocketId?: string,
  ): void;
  disconnectSessions(sessionIds: string[]): void;
}

/** The authenticated caller of a request or socket event. */
export interface Viewer {
  id: string;
  role: MemberRole;
  sessionId: string;
}

/** Dependencies of routes, socket handlers, jobs and services. */
export interface ServerContext {
  database: Database;
  mediaStore: MediaStore;
  realtime: Realtime;
  rateLimits: RateLimits;
  logger: Logger;
  mailTransport: MailTransport;
  /** Undefined when no SMS channel is configured. */
  smsTransport?: SmsTransport;
}
