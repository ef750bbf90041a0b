import { describe, expect, test } from 'vitest';
import { createApp } from '../../server/app.ts';
import { setUpServer } from '../setUpServer.ts';
import { ROUTE_CASES } from './cases/index.ts';
import { collectByRole, createMembers, PRIVATE_TEXT, ROLES } from './roles.ts';
import { getCaseTitle, isReadCase, preparePermittedRequest, sendRequest, type SampleRequest } from './routeCase.ts';
import { createTableVersionReader } from './tableVersions.ts';

const server = await setUpServer();
const readTableVersions = await createTableVersionReader(server);

test('the matrix has every route of the Express router', () => {
  const registeredRoutes = createApp(server.context, server.config).router.stack.flatMap(({ route, handle }) => {
    expect(handle, 'The routes of a nested router are not enumerated').not.toHaveProperty('stack');
    return route?.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`) ?? [];
  });
  expect(new Set(ROUTE_CASES.map(({ route }) => route))).toEqual(new Set(registeredRoutes));
});

describe('answers each role with its status, without private data, and writes nothing on a refusal', () => {
  test.each(ROUTE_CASES.map((routeCase) => [getCaseTitle(routeCase), routeCase] as const))(
    '%s',
    async (_title, routeCase) => {
      const members = await createMembers(server);
      const isRead = isReadCase(routeCase);
      let request: SampleRequest | undefined;

      const statuses = await collectByRole(ROLES, async (role) => {
        const caller = members[role] ?? members.stranger;
        if (!request || !isRead) request = await routeCase.prepareRequest({ ...members, server, caller });
        const tableVersions = !isRead && routeCase.statuses[role] >= 400 && (await readTableVersions());

        const { status, body } = await sendRequest(members[role] ?? server.anonymous, routeCase.route, request);

        if (tableVersions) expect.soft(await readTableVersions(), role).toEqual(tableVersions);
        if (role !== 'owner') {
          for (const privateValue of [PRIVATE_TEXT, members.owner.account.email])
            expect.soft(JSON.stringify(body), role).not.toContain(privateValue);
        }
        return status;
      });
      expect(statuses).toEqual(routeCase.statuses);
    },
  );
});

test('every JSON body refuses the fields that the server assigns', async () => {
  const writeCases = new Map(
    ROUTE_CASES.filter(({ route }) => /^(PUT|POST|PATCH) /.test(route)).map((routeCase) => [
      routeCase.route,
      routeCase,
    ]),
  );
  for (const [route, routeCase] of writeCases) {
    const members = await createMembers(server);
    const { caller, request } = await preparePermittedRequest(server, members, routeCase);
    if (!request.body || request.body instanceof FormData) continue;
    const { id } = members.follower;
    const assignedFields = {
      role: 'moderator',
      isPro: true,
      creatorId: id,
      ownerId: id,
      sellerId: id,
      authorId: id,
      verified: true,
      ratingAvg: 5,
    };
    const tableVersions = await readTableVersions();

    const { status, body } = await sendRequest(caller, route, {
      ...request,
      body: { ...request.body, ...assignedFields },
    });

    expect(status, route).toBe(422);
    expect(body.error.fields, route).toMatchObject({
      isPro: { code: 'unknown_field' },
      creatorId: { code: 'unknown_field' },
    });
    // POST /pro-requests has its own `role` field, the professional role.
    if (!('role' in request.body)) expect(Object.keys(body.error.fields), route).toEqual(Object.keys(assignedFields));
    expect(await readTableVersions(), route).toEqual(tableVersions);
  }
});
