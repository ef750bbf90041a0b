import { UUID_PATTERN } from '@shotline/core/common/schemas';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ROUTE_CASES } from '../access/cases/index.ts';
import { createMembers, type Members } from '../access/roles.ts';
import { getCaseTitle, isReadCase, preparePermittedRequest, sendRequest, type RouteCase } from '../access/routeCase.ts';
import { createTableVersionReader } from '../access/tableVersions.ts';
import { setUpServer } from '../setUpServer.ts';
import { applyMutations, createMutationsArbitrary, getRunParameters, listFields } from './arbitraries.ts';

const REFUSAL_STATUSES = [400, 401, 403, 404, 409, 413, 415, 422, 429];
/** Routes after whose success the same member cannot always repeat the sample request. */
const ACCOUNT_CHANGE_PATTERN = / \/(me|auth|pro-requests|saved-searches)\b/;

const server = await setUpServer();
const readTableVersions = await createTableVersionReader(server);

async function prepareState(routeCase: RouteCase, members: Members) {
  const { caller, request } = await preparePermittedRequest(server, members, routeCase);
  const sampleIds = listFields(request).flatMap(({ value }) =>
    typeof value === 'string' && UUID_PATTERN.test(value) ? value : [],
  );
  return {
    caller,
    request: Object.keys(request).length > 0 ? request : { query: { unknownParameter: '' } },
    existingIds: [...sampleIds, ...Object.values(members).map(({ id }) => id)],
    tableVersions: await readTableVersions(),
  };
}

describe('bad input is accepted, or refused with a 4xx status and no write', () => {
  test.each(ROUTE_CASES.map((routeCase, index) => [getCaseTitle(routeCase), routeCase, index] as const))(
    '%s',
    async (_title, routeCase, caseIndex) => {
      const members = await createMembers(server);
      let state = await prepareState(routeCase, members);
      const fields = listFields(state.request).filter(({ path }) => path.length > 1 || path[0] === 'body');
      const variantCount = ROUTE_CASES.filter(({ route }) => route === routeCase.route).length;

      const property = fc.asyncProperty(createMutationsArbitrary(fields), async (mutations) => {
        const request = applyMutations(state.request, mutations, state.existingIds);
        const { status, body } = await sendRequest(state.caller, routeCase.route, request);
        const isRefused = status >= 300;
        if (isRefused) {
          expect(REFUSAL_STATUSES).toContain(status);
          expect(body.error).toMatchObject({ code: expect.any(String), message: expect.any(String) });
        }
        if (isReadCase(routeCase)) return;
        if (isRefused) expect(await readTableVersions()).toEqual(state.tableVersions);
        else
          state = await prepareState(
            routeCase,
            ACCOUNT_CHANGE_PATTERN.test(routeCase.route) ? await createMembers(server) : members,
          );
      });
      await fc.assert(property, getRunParameters(fields.length / variantCount, caseIndex));
    },
  );
});
