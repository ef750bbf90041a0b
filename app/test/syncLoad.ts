import { setTimeout } from 'node:timers/promises';
import type { Message } from '@shotline/core/chat/types';
import { createApiClient, type ApiClient, type MemberClient } from '@shotline/dev/server/apiClient';
import fc from 'fast-check';
import { expect, vi } from 'vitest';
import { queueMessage } from '@/sync/chat/messageOutbox';
import { deleteDive, updateDive } from '@/sync/dives/diveWrites';
import { buildDiveValues, listInboxDives, logDive, readLogbook } from './logbookDevice';
import { openSyncDevice, type SyncDevice } from './syncDevice';

const STEP_INTERVAL_MS = 30;
const RETRY_DELAY_MS = 250;
const CONVERGENCE_TIMEOUT_MS = 40_000;

/** Keeps each member under the limit of 120 messages a minute. */
const MAX_STEP_COUNT = 600;

const OPERATIONS = ['send', 'send', 'send', 'create', 'createTagged', 'edit', 'edit', 'delete'] as const;

type Participant = Awaited<ReturnType<typeof openParticipant>>;
export type SyncLoad = Awaited<ReturnType<typeof startSyncLoad>>;

async function fetchAllMessages(client: ApiClient, conversationId: string) {
  const messages: Message[] = [];
  for (;;) {
    const query = `limit=100&afterSequence=${messages.at(-1)?.sequence ?? 0}`;
    const { items, nextCursor } = await client.get(`/conversations/${conversationId}/messages?${query}`);
    messages.push(...items);
    if (!nextCursor) return messages;
  }
}

/** Receives messages as the chat screen does: by push, and by a refetch on each resync. */
function receiveMessages({ engine: { socketClient } }: SyncDevice, client: ApiClient, conversationId: string) {
  const inbox = { pushedIds: [] as string[], knownIds: new Set<string>() };
  socketClient.subscribeToEvent('message:new', ({ id }) => {
    inbox.pushedIds.push(id);
    inbox.knownIds.add(id);
  });
  socketClient.subscribeToResync(async function refetchMessages() {
    try {
      for (const { id } of await fetchAllMessages(client, conversationId)) inbox.knownIds.add(id);
    } catch {
      await setTimeout(RETRY_DELAY_MS);
      if (socketClient.socket.connected) await refetchMessages();
    }
  });
  return inbox;
}

/** A member who writes on one device and only receives on another. */
async function openParticipant(member: MemberClient, partner: MemberClient, [writerUrl, readerUrl]: string[]) {
  const { id: conversationId } = await member.post('/conversations', { userId: partner.id });
  const writer = await openSyncDevice(writerUrl, member);
  const reader = await openSyncDevice(readerUrl, member);
  const inbox = receiveMessages(reader, createApiClient(readerUrl, member.token), conversationId);
  for (const { engine } of [writer, reader]) engine.setActive(true);
  const expected = { notesByDiveId: {} as Record<string, string>, taggedIds: new Set<string>(), texts: [] as string[] };
  return { member, partner, conversationId, writer, reader, inbox, expected };
}

async function runOperation(participant: Participant, operation: (typeof OPERATIONS)[number], text: string) {
  const { writer, partner, conversationId, expected } = participant;
  const latestDiveId = Object.keys(expected.notesByDiveId).at(-1);
  if (operation === 'send') {
    await queueMessage(writer.engine, conversationId, { text });
    expected.texts.push(text);
  } else if (operation === 'edit' && latestDiveId) {
    await updateDive(writer.engine, latestDiveId, { notes: text });
    expected.notesByDiveId[latestDiveId] = text;
  } else if (operation === 'delete' && latestDiveId) {
    await deleteDive(writer.engine, latestDiveId);
    delete expected.notesByDiveId[latestDiveId];
    expected.taggedIds.delete(latestDiveId);
  } else {
    const values = buildDiveValues(Object.keys(expected.notesByDiveId).length, { notes: text });
    const diveId = await logDive(writer, values, operation === 'createTagged' ? [partner.account] : []);
    expected.notesByDiveId[diveId] = text;
    if (operation === 'createTagged') expected.taggedIds.add(diveId);
  }
}

async function expectConvergence(participant: Participant, partnerDevice: SyncDevice, apiUrl: string) {
  const { member, writer, reader, conversationId, inbox, expected } = participant;
  const client = createApiClient(apiUrl, member.token);
  expect(writer.listOutbox()).toEqual([]);
  expect([...writer.reportedErrors, ...reader.reportedErrors]).toEqual([]);

  const { items: storedDives } = await client.get('/dives?limit=100');
  for (const dives of [storedDives, readLogbook(writer).dives, readLogbook(reader).dives]) {
    expect(Object.fromEntries(dives.map(({ id, notes }) => [id, notes]))).toEqual(expected.notesByDiveId);
    expect(dives.filter(({ conflict }) => conflict)).toEqual([]);
  }
  expect(new Set(listInboxDives(partnerDevice).map(({ id }) => id))).toEqual(expected.taggedIds);

  const messages = await fetchAllMessages(client, conversationId);
  expect(messages.filter(({ senderId }) => senderId === member.id).map(({ text }) => text)).toEqual(expected.texts);
  expect(messages.map(({ sequence }) => sequence)).toEqual(messages.map((_message, index) => index + 1));
  expect(inbox.knownIds).toEqual(new Set(messages.map(({ id }) => id)));
  expect(inbox.pushedIds).toEqual([...new Set(inbox.pushedIds)]);
}

/**
 * Pairs of `members` log, edit, tag and delete dives and chat, in an order that `seed` determines, on active sync
 * engines. Each member's two devices use different entries of the two `apiUrls`.
 */
export async function startSyncLoad(members: MemberClient[], apiUrls: string[], seed: number) {
  const getPartnerIndex = (index: number) => index ^ 1;
  const participants = await Promise.all(
    members.map((member, index) =>
      openParticipant(member, members[getPartnerIndex(index)], index % 2 ? apiUrls.toReversed() : apiUrls),
    ),
  );
  const stepArbitrary = fc.tuple(fc.nat(members.length - 1), fc.constantFrom(...OPERATIONS));
  const steps = fc.sample(stepArbitrary, { seed, numRuns: MAX_STEP_COUNT, unbiased: true });
  let stepCount = 0;
  let isStopped = false;

  async function runSteps() {
    for (const [memberIndex, operation] of steps) {
      if (isStopped) return;
      await runOperation(participants[memberIndex], operation, `Step ${stepCount++}`);
      await setTimeout(STEP_INTERVAL_MS);
    }
  }

  const completion = runSteps();
  return {
    async waitForSteps(additionalCount: number) {
      const targetCount = Math.min(stepCount + additionalCount, MAX_STEP_COUNT);
      await expect.poll(() => stepCount).toBeGreaterThanOrEqual(targetCount);
    },

    /** Ends the writes, then waits until the server and every device hold exactly them. Triggers no sync itself. */
    async waitForConvergence() {
      isStopped = true;
      await completion;
      await vi.waitFor(
        async () => {
          for (const [index, participant] of participants.entries())
            await expectConvergence(participant, participants[getPartnerIndex(index)].reader, apiUrls[0]);
        },
        { timeout: CONVERGENCE_TIMEOUT_MS, interval: RETRY_DELAY_MS },
      );
    },

    async closeDevices() {
      isStopped = true;
      await completion;
      for (const { writer, reader } of participants) for (const { engine } of [writer, reader]) engine.close();
    },
  };
}
