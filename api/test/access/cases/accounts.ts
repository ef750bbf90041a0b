import { randomUUID } from 'node:crypto';
import { createImageForm } from '@shotline/dev/server/apiClient';
import { createTestImage } from '@shotline/dev/testing/testServer';
import sql from 'sql-template-tag';
import { createAccountFixtures, createEmail, PASSWORD } from '../../accounts/accountFixtures.ts';
import { uploadPhotoKey } from '../resources.ts';
import { buildStatuses } from '../roles.ts';
import { defineCase, PAGE_QUERY, preparePageRequest, targetResource, type CaseContext } from '../routeCase.ts';

const PHONE = '+35699123456';
const PUBLIC_STATUSES = buildStatuses(200, { anonymous: 200 });

function targetOwner({ owner }: CaseContext) {
  return { params: { userId: owner.id } };
}

export const ACCOUNT_CASES = [
  defineCase('GET /health', PUBLIC_STATUSES),
  defineCase('POST /auth/register', PUBLIC_STATUSES, () => ({
    body: { email: createEmail(), password: PASSWORD, phone: PHONE },
  })),
  defineCase('POST /auth/login', PUBLIC_STATUSES, ({ caller }) => ({
    body: { email: caller.account.email, password: PASSWORD },
  })),
  defineCase('POST /auth/code/request', buildStatuses(202, { anonymous: 202 }), () => ({
    body: { email: createEmail(), phone: null },
  })),
  defineCase('POST /auth/code/verify', PUBLIC_STATUSES, async ({ server, caller }) => {
    const { email } = caller.account;
    const [{ code }] = await createAccountFixtures(server).requestCodes({ email });
    return { body: { email, phone: null, code, newPassword: null } };
  }),
  defineCase('POST /auth/logout', buildStatuses(204)),

  defineCase('GET /me', buildStatuses(200)),
  defineCase('PATCH /me', buildStatuses(200), () => ({
    body: {
      displayName: 'Ana',
      avatarKey: null,
      countryCode: 'EG',
      certLevel: 'Rescue',
      agency: 'SSI',
      priorDiveCount: 12,
      reviewsEnabled: false,
    },
  })),
  defineCase('DELETE /me', buildStatuses(204)),
  defineCase('GET /me/export', buildStatuses(200)),
  defineCase('POST /me/reset', buildStatuses(403, { owner: 200 }), async ({ server, owner }) => {
    await server.database.execute(sql`UPDATE sessions SET can_reset_account = TRUE WHERE user_id = ${owner.id}`);
    return { body: { newPassword: PASSWORD } };
  }),
  defineCase('PUT /me/password', buildStatuses(204), () => ({
    body: { currentPassword: PASSWORD, newPassword: 'another password' },
  })),
  defineCase('PUT /me/phone', buildStatuses(200), () => ({ body: { phone: null } })),
  defineCase('POST /me/phone/confirm', buildStatuses(200), async ({ server, caller }) => {
    const [{ code }] = await createAccountFixtures(server).collectMessages(() =>
      caller.put('/me/phone', { phone: PHONE }),
    );
    return { body: { code } };
  }),

  defineCase('GET /users', buildStatuses(200), () => ({ query: { ...PAGE_QUERY, q: 'owner' } })),
  defineCase('GET /users/summaries', buildStatuses(200), ({ owner }) => ({ query: { ids: owner.id } })),
  defineCase(
    'GET /users/:id',
    buildStatuses(200),
    targetResource(({ owner }) => owner),
  ),
  ...['followers', 'following', 'dives', 'shared-dives'].map((listName) =>
    defineCase(
      `GET /users/:id/${listName}`,
      buildStatuses(200),
      targetResource(({ owner }) => owner, { query: PAGE_QUERY }),
    ),
  ),
  defineCase('PUT /follows/:userId', buildStatuses(204, { blocked: 403, owner: 422 }), targetOwner),
  defineCase('DELETE /follows/:userId', buildStatuses(204), targetOwner),
  defineCase('DELETE /followers/:userId', buildStatuses(204), targetOwner),
  defineCase('PUT /blocks/:userId', buildStatuses(204, { owner: 422 }), targetOwner),
  defineCase('DELETE /blocks/:userId', buildStatuses(204), targetOwner),
  defineCase('GET /blocks', buildStatuses(200), preparePageRequest),

  defineCase('GET /notifications', buildStatuses(200), preparePageRequest),
  defineCase('GET /notifications/unread-count', buildStatuses(200)),
  defineCase('POST /notifications/read', buildStatuses(204), () => ({ body: { until: new Date().toISOString() } })),

  defineCase('POST /media', buildStatuses(200), async () => ({
    body: createImageForm(await createTestImage(), randomUUID()),
  })),
  defineCase('GET /media/:storageKey', buildStatuses(404, { owner: 200 }), async ({ owner }) => ({
    params: { storageKey: await uploadPhotoKey(owner) },
    query: { size: 'thumbnail' },
  })),
];
