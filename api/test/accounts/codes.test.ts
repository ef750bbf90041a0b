import { createApiClient } from '@shotline/dev/server/apiClient';
import { connectSocket, waitForEvent } from '@shotline/dev/testing/testServer';
import sql from 'sql-template-tag';
import { expect, onTestFinished, test, vi } from 'vitest';
import { setUpServer } from '../setUpServer.ts';
import { createAccountFixtures, createEmail, getWrongCode, PASSWORD } from './accountFixtures.ts';

const server = await setUpServer();
const { registerMember, postAuth, collectMessages, requestCodes, confirmPhone } = createAccountFixtures(server);

let phoneCount = 0;

function createPhone() {
  return `+356${79_000_000 + ++phoneCount}`;
}

async function getVerifyStatus(body: object) {
  return (await postAuth('code/verify', body)).status;
}

test('a code is stored hashed for 10 minutes and signs in once, also under concurrency', async () => {
  const { id, email } = await registerMember();
  const [{ to, code }] = await requestCodes({ email: ` ${email.toUpperCase()}` });
  expect(to).toBe(email);
  expect(
    await server.database.queryRow(sql`
      SELECT code_hash, ceil(extract(epoch FROM expires_at - now()) / 60) AS minute_count
      FROM one_time_codes WHERE user_id = ${id}`),
  ).toEqual({ codeHash: expect.stringMatching(/^\$2b\$/), minuteCount: 10 });
  const statuses = await Promise.all([1, 2, 3].map(() => getVerifyStatus({ email, code })));
  expect(statuses.sort()).toEqual([200, 401, 401]);
});

test('a replaced or expired code is refused', async () => {
  const { id, email } = await registerMember();
  const [{ code: replacedCode }] = await requestCodes({ email });
  const [{ code }] = await requestCodes({ email });
  expect(await getVerifyStatus({ email, code: replacedCode })).toBe(401);
  await server.database.execute(sql`UPDATE one_time_codes SET expires_at = now() WHERE user_id = ${id}`);
  expect(await getVerifyStatus({ email, code })).toBe(401);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong attempts the right code answers %i', async (attemptCount, expectedStatus) => {
  const { email } = await registerMember();
  const [{ code }] = await requestCodes({ email });
  await Promise.all(Array.from({ length: attemptCount }, () => getVerifyStatus({ email, code: getWrongCode(code) })));
  expect(await getVerifyStatus({ email, code })).toBe(expectedStatus);
});

test('known and unknown addresses get the same answers, the limits included', async () => {
  for (const email of [(await registerMember()).email, createEmail()]) {
    const statuses = await Promise.all(Array.from({ length: 21 }, () => getVerifyStatus({ email, code: '123456' })));
    expect(statuses.sort()).toEqual([...Array(20).fill(401), 429]);
    await collectMessages(async () => {
      const responses = await Promise.all(Array.from({ length: 6 }, () => postAuth('code/request', { email })));
      expect(responses.map(({ status }) => status).sort()).toEqual([202, 202, 202, 202, 202, 429]);
    });
  }
  expect(server.sentMail).toEqual([]);
});

test("an account's limits span its email address and phone number", async () => {
  const phone = createPhone();
  const { email } = await registerMember({ phone });
  for (let requestCount = 0; requestCount < 4; requestCount++) {
    const [{ code }] = await requestCodes({ email });
    await Promise.all(Array.from({ length: 5 }, () => getVerifyStatus({ email, code: getWrongCode(code) })));
  }
  const [{ code }] = await requestCodes({ phone });
  expect(await getVerifyStatus({ phone, code })).toBe(401);
  expect(await requestCodes({ phone })).toEqual([]);
});

test('an unconfirmed number sends each of its accounts its own code by mail', async () => {
  const members = [await registerMember({ phone: '+356 9912 3456' }), await registerMember({ phone: '+35699123456' })];
  const messages = await requestCodes({ phone: '00356-9912-3456' });
  expect(server.sentSms).toEqual([]);
  for (const { id, email } of members) {
    const { code } = messages.find(({ to }) => to === email)!;
    expect((await postAuth('code/verify', { phone: '(+356) 99123456', code })).body.user.id).toBe(id);
  }
});

test('a confirmed number gets its code by SMS and belongs to the account that confirmed it last', async () => {
  const phone = createPhone();
  const [earlierHolder, holder] = [await registerMember(), await registerMember(), await registerMember({ phone })];
  await confirmPhone(earlierHolder, phone);
  expect(await confirmPhone(holder, phone)).toMatchObject({ phone, isPhoneConfirmed: true });
  expect(await earlierHolder.get('/me')).toMatchObject({ phone: null, isPhoneConfirmed: false });
  const messages = await requestCodes({ phone });
  expect(messages).toMatchObject([{ to: phone }]);
  const { body } = await postAuth('code/verify', { phone, code: messages[0].code });
  expect(body).toMatchObject({ user: { id: holder.id }, canResetAccount: false });
});

test('without an SMS channel codes go by mail, and a code confirms only the number that received it', async () => {
  const [member, confirmedMember] = [await registerMember(), await registerMember()];
  const { phone } = await confirmPhone(confirmedMember, createPhone());
  const [{ code }] = await collectMessages(() => member.put('/me/phone', { phone: createPhone() }));
  expect(await getVerifyStatus({ email: member.email, code })).toBe(401);

  const { smsTransport } = server.context;
  server.context.smsTransport = undefined;
  onTestFinished(() => void (server.context.smsTransport = smsTransport));
  expect(await member.put('/me/phone', { phone: createPhone() })).toMatchObject({ isCodeSent: false });
  expect((await member.request('POST', '/me/phone/confirm', { code })).status).toBe(401);
  expect(await requestCodes({ phone })).toMatchObject([{ to: confirmedMember.email }]);
});

test('a password reset revokes other sessions, their sockets and the phone confirmation', async () => {
  const member = await registerMember();
  const { email } = member;
  await confirmPhone(member, createPhone());
  const disconnection = waitForEvent(await connectSocket(server.url, member.token), 'disconnect');
  const [{ code }] = await requestCodes({ email });
  expect(await getVerifyStatus({ email, code, newPassword: 'short' })).toBe(422);
  const { body } = await postAuth('code/verify', { email, code, newPassword: 'battery staple' });
  expect(body.user.isPhoneConfirmed).toBe(false);
  await disconnection;
  expect((await member.request('GET', '/me')).status).toBe(401);
  expect((await postAuth('login', { email, password: PASSWORD })).status).toBe(401);
  expect((await postAuth('login', { email, password: 'battery staple' })).status).toBe(200);
});

test('a failed delivery is retried, and its job holds neither the code nor the address', async () => {
  const { email } = await registerMember();
  const sendMail = vi.spyOn(server.context.mailTransport, 'sendMail');
  sendMail.mockRejectedValueOnce(new Error(`450 <${email}> mailbox busy`));
  const failedJobsQuery = sql`SELECT payload, last_error FROM graphile_worker._private_jobs WHERE last_error IS NOT NULL`;
  const [{ code }] = await collectMessages(async () => {
    expect((await postAuth('code/request', { email })).status).toBe(202);
    await expect
      .poll(() => server.database.queryRows(failedJobsQuery))
      .toEqual([
        {
          payload: { userId: expect.any(String), purpose: 'sign_in', prefersSms: false },
          lastError: '450 [address] mailbox busy',
        },
      ]);
  });
  expect(await getVerifyStatus({ email, code })).toBe(200);
});

test('only the first code sign-in to an address can reset the account', async () => {
  const registrant = await registerMember({ phone: createPhone() });
  const { email } = registrant;
  await registrant.patch('/me', { displayName: 'Someone Else' });

  async function signInByCode() {
    const [{ code }] = await requestCodes({ email });
    const { body } = await postAuth('code/verify', { email, code });
    return { ...createApiClient(server.url, body.token), canResetAccount: body.canResetAccount };
  }

  const [firstSession, secondSession] = [await signInByCode(), await signInByCode()];
  expect([firstSession.canResetAccount, secondSession.canResetAccount]).toEqual([true, false]);
  const resetBody = { newPassword: 'battery staple' };
  for (const client of [registrant, secondSession])
    expect((await client.request('POST', '/me/reset', resetBody)).status).toBe(403);

  const { user } = await firstSession.post('/me/reset', resetBody);
  expect(user).toMatchObject({ email, displayName: '', phone: null });
  expect(user.id).not.toBe(registrant.id);
  expect((await registrant.request('GET', '/me')).body.error.code).toBe('invalid_token');
  expect((await postAuth('login', { email, password: PASSWORD })).status).toBe(401);
  expect((await postAuth('login', { email, password: resetBody.newPassword })).body.user.id).toBe(user.id);
  expect((await signInByCode()).canResetAccount).toBe(false);
});
