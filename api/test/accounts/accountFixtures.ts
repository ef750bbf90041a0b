import { extractCode } from '@shotline/dev/testing/extractCode';
import { waitForJobs } from '@shotline/dev/testing/waitForJobs';
import { randomUUID } from 'node:crypto';
import { createApiClient } from '@shotline/dev/server/apiClient';
import type { TestServer } from '@shotline/dev/testing/testServer';

export const PASSWORD = 'correct horse';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

export function createAccountFixtures(server: TestServer) {
  async function registerMember(fields = {}) {
    const { token, user } = await server.anonymous.post('/auth/register', {
      email: createEmail(),
      password: PASSWORD,
      ...fields,
    });
    return { ...createApiClient(server.url, token), token, id: user.id, email: user.email };
  }

  function postAuth(path: string, body: object) {
    return server.anonymous.request('POST', `/auth/${path}`, body);
  }

  /** Returns the mail and SMS messages that `action` causes, each with its code. */
  async function collectMessages(action: () => Promise<unknown>) {
    server.sentMail.length = 0;
    server.sentSms.length = 0;
    await action();
    await waitForJobs(server);
    return [...server.sentMail, ...server.sentSms].map(({ to, text }) => ({ to, code: extractCode(text) }));
  }

  function requestCodes(identifier: object) {
    return collectMessages(() => server.anonymous.post('/auth/code/request', identifier));
  }

  async function confirmPhone(member: ReturnType<typeof createApiClient>, phone: string) {
    const [{ code }] = await collectMessages(() => member.put('/me/phone', { phone }));
    return member.post('/me/phone/confirm', { code });
  }

  return { registerMember, postAuth, collectMessages, requestCodes, confirmPhone };
}
