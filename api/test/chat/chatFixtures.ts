import { createListing } from '@shotline/dev/testing/listingFixtures';
import type { TestServer } from '@shotline/dev/testing/testServer';
import type { Socket } from 'socket.io-client';

export async function createConnectedMember(server: TestServer) {
  const member = await server.createMember();
  return { ...member, socket: await member.connectSocket() };
}

type ConnectedMember = Awaited<ReturnType<typeof createConnectedMember>>;

export async function createPersonalChat(server: TestServer) {
  const [sender, recipient] = await Promise.all([createConnectedMember(server), createConnectedMember(server)]);
  const conversationId: string = (await sender.post('/conversations', { userId: recipient.id })).id;
  return { sender, recipient, conversationId };
}

export async function createBuyer(server: TestServer, listingId: string) {
  const buyer = await createConnectedMember(server);
  return { ...buyer, conversationId: (await buyer.post('/conversations', { listingId })).id as string };
}

/** A listing at 150 EUR with one buyer's conversation. */
export async function createProductChat(server: TestServer) {
  const seller = await createConnectedMember(server);
  const listing = await createListing(seller, { title: 'Steel twin set', priceCents: 15_000, currency: 'EUR' });
  const buyer = await createBuyer(server, listing.id);
  return { seller, buyer, listing, conversationId: buyer.conversationId };
}

/** Returns an array that receives the payload of each later `eventName`. */
export function recordEvents(socket: Socket, eventName: string) {
  const payloads: unknown[] = [];
  socket.on(eventName, (payload) => payloads.push(payload));
  return payloads;
}

export async function getUnreadCount(member: ConnectedMember): Promise<number> {
  return (await member.get('/conversations/unread-count')).unreadCount;
}
