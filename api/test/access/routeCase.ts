import type { ApiClient } from '@shotline/dev/server/apiClient';
import type { TestMember, TestServer } from '@shotline/dev/testing/testServer';
import { MEMBER_ROLES, type Members, type Statuses } from './roles.ts';

/** A valid request. It lists the optional fields too, because the bad-input tests replace each listed field. */
export interface SampleRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface CaseContext extends Members {
  server: TestServer;
  /** The member who sends the request. */
  caller: TestMember;
}

export interface RouteCase {
  /** The method and the Express path pattern. */
  route: string;
  /** Distinguishes the cases of one route. */
  variant?: string;
  statuses: Statuses;
  /** Creates the resources that the request refers to. */
  prepareRequest(context: CaseContext): SampleRequest | Promise<SampleRequest>;
}

export const PAGE_QUERY = { limit: 20, cursor: undefined };

export function defineCase(
  route: string,
  statuses: Statuses,
  prepareRequest: RouteCase['prepareRequest'] = () => ({}),
): RouteCase {
  return { route, statuses, prepareRequest };
}

export function defineVariant(variant: string, routeCases: RouteCase[]): RouteCase[] {
  return routeCases.map((routeCase) => ({ ...routeCase, variant }));
}

/** A `prepareRequest` whose `:id` is that of the resource from `createResource`. */
export function targetResource(
  createResource: (context: CaseContext) => { id: string } | Promise<{ id: string }>,
  request: SampleRequest = {},
): RouteCase['prepareRequest'] {
  return async (context) => ({ ...request, params: { id: (await createResource(context)).id } });
}

export function preparePageRequest(): SampleRequest {
  return { query: PAGE_QUERY };
}

export function getCaseTitle({ route, variant }: RouteCase) {
  return variant ? `${route} (${variant})` : route;
}

export function isReadCase({ route }: RouteCase) {
  return route.startsWith('GET ');
}

/** Prepares the request for a role that may send it. */
export async function preparePermittedRequest(
  server: TestServer,
  members: Members,
  { statuses, prepareRequest }: RouteCase,
) {
  const caller = members[MEMBER_ROLES.find((role) => statuses[role] < 300)!];
  return { caller, request: await prepareRequest({ ...members, server, caller }) };
}

/** A lone surrogate becomes a percent-encoded sequence that is not valid UTF-8. */
function encodeUrlValue(value: unknown) {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80';
}

export function sendRequest(client: ApiClient, route: string, { params = {}, query = {}, body }: SampleRequest) {
  const [method, pathPattern] = route.split(' ');
  const path = pathPattern.replace(/:(\w+)/g, (_match, name) => encodeUrlValue(params[name]));
  const queryPairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [value].flat().map((item) => `${name}=${encodeUrlValue(item)}`),
  );
  return client.request(method, `${path}?${queryPairs.join('&')}`, body);
}
