import { expect, test, vi } from 'vitest';
import { setUpServer } from '../setUpServer.ts';

const server = await setUpServer();

test("a sign-out between a handshake's session lookup and its completion closes the socket", async () => {
  const member = await server.createMember();
  const earlierSocket = await member.connectSocket();
  // Orders the spy after the earlier socket's queries.
  await member.get('/me');
  const { queryOptionalRow } = server.database;
  vi.spyOn(server.database, 'queryOptionalRow').mockImplementationOnce(async (statement) => {
    const session = await queryOptionalRow(statement);
    await member.post('/auth/logout');
    await expect.poll(() => earlierSocket.connected).toBe(false);
    return session;
  });
  const socket = await member.connectSocket();
  await expect.poll(() => socket.connected).toBe(false);
});
