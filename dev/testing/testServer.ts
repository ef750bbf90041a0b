import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ServerConfig } from '@shotline/api/config';
import type { MailMessage, ServerContext, SmsMessage } from '@shotline/api/lib/context';
import type { Database } from '@shotline/api/lib/database';
import { createLogger } from '@shotline/api/lib/logger';
import { startServer, type ServerAdapters } from '@shotline/api/server';
import type { Photo } from '@shotline/core/media/photos';
import sharp from 'sharp';
import { io, type Socket } from 'socket.io-client';
import {
  createApiClient,
  insertMember,
  type ApiClient,
  type MemberClient,
  type MemberOptions,
} from '../server/apiClient.ts';
import { createDatabaseIfAbsent, dropDatabase, getDatabaseUrl } from '../server/databaseServer.ts';

export interface TestMember extends MemberClient {
  /** Uploads a small generated image. */
  uploadPhoto(): Promise<Photo>;
  /** Resolves once connected. The socket does not reconnect. */
  connectSocket(): Promise<Socket>;
}

export interface TestServer {
  url: string;
  config: ServerConfig;
  context: ServerContext;
  database: Database;
  sentMail: MailMessage[];
  sentSms: SmsMessage[];
  anonymous: ApiClient;
  createMember(options?: MemberOptions): Promise<TestMember>;
  stop(): Promise<void>;
}

export interface TemporaryStorage extends Pick<ServerConfig, 'databaseUrl' | 'mediaDirectory'> {
  deleteStorage(): Promise<void>;
}

/** Creates an empty database and media directory. */
export async function createTemporaryStorage(): Promise<TemporaryStorage> {
  const databaseUrl = getDatabaseUrl(`shotline_test_${randomUUID().replaceAll('-', '')}`);
  await createDatabaseIfAbsent(databaseUrl);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'shotline-media-'));
  return {
    databaseUrl,
    mediaDirectory,
    async deleteStorage() {
      await Promise.all([dropDatabase(databaseUrl), rm(mediaDirectory, { recursive: true, force: true })]);
    },
  };
}

export function createTestImage(width = 64, height = 48): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
}

export function connectSocket(url: string, token: string | undefined): Promise<Socket> {
  const socket = io(url, { transports: ['websocket'], auth: { token }, reconnection: false, forceNew: true });
  return new Promise((resolve, reject) => socket.once('connect', () => resolve(socket)).once('connect_error', reject));
}

/** Resolves to the payload of the socket's next `eventName`. Call it before the action that causes the event. */
export function waitForEvent(socket: Socket, eventName: string): ReturnType<ApiClient['get']> {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

/** Starts the real API in this process, on a temporary database, with in-memory mail and SMS. */
export async function startTestServer({
  corsOrigins = [],
  ...adapters
}: Partial<ServerAdapters & Pick<ServerConfig, 'corsOrigins'>> = {}): Promise<TestServer> {
  const { deleteStorage, ...storage } = await createTemporaryStorage();
  const config: ServerConfig = { ...storage, host: '127.0.0.1', port: 0, trustProxy: 0, corsOrigins };
  const sentMail: MailMessage[] = [];
  const sentSms: SmsMessage[] = [];
  const { port, context, stop } = await startServer(config, {
    logger: createLogger('error'),
    mailTransport: { sendMail: async (message) => void sentMail.push(message) },
    smsTransport: { sendSms: async (message) => void sentSms.push(message) },
    ...adapters,
  }).catch(async (error: unknown) => {
    await deleteStorage();
    throw error;
  });
  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    config,
    context,
    database: context.database,
    sentMail,
    sentSms,
    anonymous: createApiClient(url),
    async createMember(options = {}) {
      const member = await insertMember(context.database, url, options);
      return {
        ...member,
        uploadPhoto: async () => member.uploadImage(await createTestImage()),
        connectSocket: () => connectSocket(url, member.token),
      };
    },
    stop: () => stop().finally(deleteStorage),
  };
}
