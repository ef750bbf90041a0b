import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { deleteDive, saveDive, updateDive } from '@/sync/dives/diveWrites';
import { getTaggedMembers } from '@/sync/dives/logbook';
import { acceptAllTags } from '@/sync/dives/tagResponses';
import { buildDiveValues, listInboxDives, logDive, readLogbook } from '../../app/test/logbookDevice.ts';
import { openSyncDevice, type SyncDevice } from '../../app/test/syncDevice.ts';
import { createLogbookBackup } from '../testing/logbookBackup.ts';
import { startTestServer, type TestMember } from '../testing/testServer.ts';

const HOUR_MS = 3_600_000;
const TIME_LIMIT_MS = 30_000;

/** What one member did to one dive. Each version has unique notes, except a copy's first, whose notes are empty. */
interface DiveHistory {
  savedNotes: string[];
  /** Versions that a device showed when it edited or deleted the dive. */
  replacedNotes: Set<string>;
  acceptCount: number;
  hasDeletion: boolean;
}

interface MemberModel {
  client: TestMember;
  devices: SyncDevice[];
  /** By `startAt`, which identifies a dive in every logbook and is never edited. */
  histories: Map<string, DiveHistory>;
}

interface Step {
  member: MemberModel;
  otherMember: MemberModel;
  device: SyncDevice;
  stepIndex: number;
  /** Selects a dive, a tag or a clock error. */
  choiceIndex: number;
}

const server = await startTestServer();
afterAll(() => server.stop());
let restoreBackup: () => Promise<void>;

function getHistory({ histories }: MemberModel, startAt: string) {
  if (!histories.has(startAt))
    histories.set(startAt, { savedNotes: [], replacedNotes: new Set(), acceptCount: 0, hasDeletion: false });
  return histories.get(startAt);
}

function selectDive({ device, choiceIndex }: Step) {
  const { dives } = readLogbook(device);
  return dives[choiceIndex % dives.length];
}

async function createDive({ member, otherMember, device, stepIndex, choiceIndex }: Step) {
  const values = buildDiveValues(stepIndex, { notes: `version ${stepIndex}` });
  getHistory(member, values.startAt).savedNotes.push(values.notes);
  await logDive(device, values, choiceIndex % 2 === 0 ? [otherMember.client.account] : []);
}

const ACTIONS = {
  createDive,
  async editDive(step: Step) {
    const dive = selectDive(step);
    if (!dive) return;
    const notes = `version ${step.stepIndex}`;
    getHistory(step.member, dive.startAt).savedNotes.push(notes);
    getHistory(step.member, dive.startAt).replacedNotes.add(dive.notes);
    await updateDive(step.device.engine, dive.id, { notes });
  },
  async deleteDive(step: Step) {
    const dive = selectDive(step);
    if (!dive) return;
    getHistory(step.member, dive.startAt).hasDeletion = true;
    getHistory(step.member, dive.startAt).replacedNotes.add(dive.notes);
    await deleteDive(step.device.engine, dive.id);
  },
  async toggleTag(step: Step) {
    const dive = selectDive(step);
    if (!dive) return;
    const taggedMembers = getTaggedMembers(dive).length > 0 ? [] : [step.otherMember.client.account];
    await saveDive(step.device.engine, { diveId: dive.id, values: dive, taggedMembers });
  },
  async acceptTag({ member, device, choiceIndex }: Step) {
    const sources = listInboxDives(device);
    const source = sources[choiceIndex % sources.length];
    if (!source) return;
    getHistory(member, source.startAt).acceptCount++;
    await acceptAllTags(device.engine, [source]);
  },
  syncDevice: ({ device }: Step) => device.syncChanges(),
  syncBothDevices: ({ member }: Step) => Promise.all(member.devices.map((device) => device.syncChanges())),
  pullChanges: ({ device }: Step) => device.engine.pullChanges(),
  flushOutbox: ({ device }: Step) => device.flushOutbox('online'),
  loseResponses: ({ device }: Step) => device.flushOutbox('responses_lost'),
  restartEngine: ({ device }: Step) => device.restartEngine(),
  setClockError: ({ device, choiceIndex }: Step) => (device.clockErrorMs = ((choiceIndex % 3) - 1) * HOUR_MS),
  createBackup: async () => (restoreBackup = await createLogbookBackup(server.database)),
  restoreBackup: () => restoreBackup(),
};

const ACTION_WEIGHTS = {
  editDive: 5,
  acceptTag: 3,
  loseResponses: 3,
  setClockError: 2,
  createBackup: 0,
  restoreBackup: 0,
};

/** No clock errors: after a restore, the retry of a clamped write can win against the edits that followed it. */
const RESTORE_WEIGHTS = { ...ACTION_WEIGHTS, syncDevice: 4, setClockError: 0, createBackup: 1, restoreBackup: 1 };

const createCommandsArbitrary = (weights: Record<string, number>) =>
  fc.array(
    fc.record({
      actionName: fc.oneof(
        ...Object.keys(ACTIONS).map((name) => ({ arbitrary: fc.constant(name), weight: weights[name] ?? 1 })),
      ),
      memberIndex: fc.nat(1),
      deviceIndex: fc.nat(1),
      choiceIndex: fc.nat(11),
    }),
    { maxLength: 100, size: 'max' },
  );

/** Each run starts with one tagged dive for each member on all devices, so that early commands can conflict. */
const INITIAL_COMMANDS = ['createDive', 'flushOutbox', 'syncBothDevices', 'createBackup'].flatMap((actionName) =>
  [0, 1].map((memberIndex) => ({ actionName, memberIndex, deviceIndex: 0, choiceIndex: 0 })),
);

async function createMemberModel(): Promise<MemberModel> {
  const client = await server.createMember();
  const devices = await Promise.all([0, 1].map(() => openSyncDevice(server.url, client)));
  return { client, devices, histories: new Map() };
}

function expectHistoryResult(
  { savedNotes, replacedNotes, acceptCount, hasDeletion }: DiveHistory,
  dive,
  hasRestores: boolean,
) {
  const latestNotes = savedNotes.filter((notes) => !replacedNotes.has(notes));
  const hasUneditedCopy = acceptCount > (replacedNotes.has('') ? 1 : 0);
  if (dive) expect(hasUneditedCopy ? ['', ...latestNotes] : latestNotes).toContain(dive.notes);
  if (hasDeletion) return;
  expect(dive).toBeDefined();
  const keptNotes = [dive, ...(dive.conflict?.versions ?? [])].map((version) => version.notes);
  expect(keptNotes).toEqual(expect.arrayContaining(latestNotes));
  if (latestNotes.length <= 1 && acceptCount <= 1 && !hasRestores) expect(dive.conflict).toBeNull();
}

async function expectConvergence({ client, devices, histories }: MemberModel, hasRestores: boolean) {
  const serverDives = (await client.get('/dives?limit=100')).items.map(({ owner, ownerId, number, ...dive }) => dive);
  const serverTags = (await client.get('/buddy-tags?limit=100')).items;
  for (const device of devices) {
    expect(device.listOutbox()).toEqual([]);
    expect(readLogbook(device).dives).toEqual(serverDives);
    expect(new Set(readLogbook(device).inboxTags)).toEqual(new Set(serverTags));
  }
  const divesByStartAt = new Map(serverDives.map((dive) => [dive.startAt, dive]));
  // A restore can separate a copy from its group. A late edit of a deleted dive then restores it beside that copy.
  const uniqueStartTimes = serverDives
    .map((dive) => dive.startAt)
    .filter(
      (startAt) => !(hasRestores && histories.get(startAt).hasDeletion && histories.get(startAt).acceptCount > 0),
    );
  expect(uniqueStartTimes).toEqual([...new Set(uniqueStartTimes)]);
  expect([...histories.keys()]).toEqual(expect.arrayContaining([...divesByStartAt.keys()]));
  for (const [startAt, history] of histories) expectHistoryResult(history, divesByStartAt.get(startAt), hasRestores);
}

async function checkModel(hasRestores: boolean) {
  const commandsArbitrary = createCommandsArbitrary(hasRestores ? RESTORE_WEIGHTS : ACTION_WEIGHTS);
  const deadline = Date.now() + TIME_LIMIT_MS;
  const property = fc.asyncProperty(fc.noBias(commandsArbitrary), async (commands) => {
    // Unlike interruptAfterTimeLimit, this leaves no request in flight when the server stops.
    if (Date.now() > deadline) return;
    const members = await Promise.all([createMemberModel(), createMemberModel()]);
    for (const [stepIndex, command] of [...INITIAL_COMMANDS, ...commands].entries()) {
      const { actionName, memberIndex, deviceIndex, choiceIndex } = command;
      const [member, otherMember] = [members[memberIndex], members[1 - memberIndex]];
      await ACTIONS[actionName]({ member, otherMember, device: member.devices[deviceIndex], stepIndex, choiceIndex });
    }
    const devices = members.flatMap((member) => member.devices);
    await Promise.all(devices.map((device) => device.flushOutbox('online')));
    // A loss takes one sync to detect, one to resend and one to reach the other devices.
    for (let syncCount = 0; syncCount < (hasRestores ? 3 : 1); syncCount++)
      await Promise.all(devices.map((device) => device.syncChanges()));
    for (const member of members) await expectConvergence(member, hasRestores);
  });
  await fc.assert(property, { numRuns: 60 });
}

test('the replicas of two members with two devices each converge, with nothing lost or doubled', () =>
  checkModel(false));

test('the replicas also converge across server restores', () => checkModel(true));
