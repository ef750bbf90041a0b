import type { Queryable } from '@shotline/api/lib/database';
import type { Socket } from 'socket.io-client';
import sql from 'sql-template-tag';
import type { MemberClient } from '../server/apiClient.ts';
import { fetchThread, makeOffer, markRead, sendMessage } from '../server/chatClient.ts';
import { connectSocket } from '../testing/testServer.ts';
import { getSampleId, type SeedContext } from './context.ts';
import { createUnderwaterPicture } from './pictures.ts';
import { SAMPLE_CHATS, type ChatContent, type SampleChat } from './sampleChats.ts';

/** Reads the thread, then adds `content`. An offer action applies to the last message. */
async function runStep(
  member: MemberClient,
  socket: Socket,
  conversationId: string,
  content?: ChatContent,
): Promise<unknown> {
  const lastMessage = (await fetchThread(member, conversationId)).at(-1);
  if (lastMessage && lastMessage.senderId !== member.id) await markRead(socket, lastMessage);
  if (content === undefined) return;
  if (typeof content === 'string') return sendMessage(socket, conversationId, content);
  if ('offerCents' in content) return makeOffer(member, conversationId, content.offerCents);
  if ('offerAction' in content) return member.post(`/offers/${lastMessage?.offer?.id}/${content.offerAction}`);
  const photo = await member.uploadImage(await createUnderwaterPicture(content.iconName, 4));
  return sendMessage(socket, conversationId, null, photo.storageKey);
}

async function backdateChat(database: Queryable, conversationId: string, ageMinutes: number): Promise<void> {
  const endTime = sql`now() - make_interval(mins => ${ageMinutes})`;
  await database.execute(sql`
    WITH backdated_messages AS (
      UPDATE messages SET sent_at = ${endTime} - (last_sequence - sequence) * interval '3 minutes'
      FROM conversations WHERE conversations.id = conversation_id AND conversation_id = ${conversationId}
    ), backdated_notifications AS (
      UPDATE notifications SET created_at = ${endTime} WHERE target_id = ${conversationId})
    UPDATE conversation_members SET last_message_at = ${endTime} WHERE conversation_id = ${conversationId}`);
}

async function seedChat({ members, database, baseUrl }: SeedContext, chat: SampleChat): Promise<void> {
  const { target, steps, readerName } = chat;
  const { id } = await members[steps[0][0]].post(
    '/conversations',
    'listingTitle' in target
      ? { listingId: getSampleId('listing', target.listingTitle) }
      : { userId: members[target.memberName].id },
  );
  for (const [memberName, content] of readerName ? [...steps, [readerName] as const] : steps) {
    const socket = await connectSocket(baseUrl, members[memberName].token);
    await runStep(members[memberName], socket, id, content).finally(() => socket.close());
  }
  await backdateChat(database, id, chat.lastMessageAgeMinutes);
}

export async function seedChats(context: SeedContext): Promise<void> {
  await Promise.all(SAMPLE_CHATS.map((chat) => seedChat(context, chat)));
}
