import { randomUUID } from 'node:crypto';
import type { Queryable } from '@shotline/api/lib/database';
import { getAccount } from '@shotline/api/repositories/members';
import { createSession } from '@shotline/api/repositories/sessions';
import type { Photo } from '@shotline/core/media/photos';
import type { Account } from '@shotline/core/members/types';
import sql from 'sql-template-tag';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- Tests read response bodies without declaring their types.
type ResponseBody = any;

export interface ApiResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON; a Buffer for any other content type. */
  body: ResponseBody;
}

type BodyRequest = (path: string, body?: unknown) => Promise<ResponseBody>;

/** A REST client for tests and sample content. */
export interface ApiClient {
  /** Resolves for every status. */
  request(method: string, path: string, body?: unknown): Promise<ApiResponse>;
  /** These resolve to the body, and reject unless the status is 2xx. */
  get: BodyRequest;
  post: BodyRequest;
  put: BodyRequest;
  patch: BodyRequest;
  delete: BodyRequest;
  uploadImage(image: Uint8Array): Promise<Photo>;
}

export interface MemberClient extends ApiClient {
  id: string;
  token: string;
  account: Account;
}

export type MemberOptions = Partial<
  Pick<
    Account,
    | 'email'
    | 'displayName'
    | 'countryCode'
    | 'certLevel'
    | 'agency'
    | 'role'
    | 'proRole'
    | 'reviewsEnabled'
    | 'priorDiveCount'
  > & { id: string; passwordHash: string }
>;

export function createImageForm(image: Uint8Array, mediaId?: string): FormData {
  const formData = new FormData();
  if (mediaId) formData.append('mediaId', mediaId);
  formData.append('file', new Blob([new Uint8Array(image)]), 'photo.jpg');
  return formData;
}

export function createApiClient(baseUrl: string, token?: string): ApiClient {
  async function sendRequest(method: string, path: string, body?: unknown): Promise<ApiResponse> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const { status, headers } = response;
    return {
      status,
      headers,
      body: headers.get('content-type')?.includes('json')
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
    };
  }

  function createBodyRequest(method: string): BodyRequest {
    return async (path, body) => {
      const response = await sendRequest(method, path, body);
      if (response.status >= 300)
        throw new Error(`${method} ${path} answered ${response.status}: ${JSON.stringify(response.body)}`);
      return response.body;
    };
  }

  const post = createBodyRequest('POST');
  return {
    request: sendRequest,
    get: createBodyRequest('GET'),
    post,
    put: createBodyRequest('PUT'),
    patch: createBodyRequest('PATCH'),
    delete: createBodyRequest('DELETE'),
    uploadImage: (image) => post('/media', createImageForm(image)),
  };
}

/** Inserts a member with a complete profile and a session. A `proRole` makes the member a PRO. */
export async function insertMember(
  database: Queryable,
  baseUrl: string,
  options: MemberOptions,
): Promise<MemberClient> {
  const {
    id = randomUUID(),
    email = `${id}@example.com`,
    displayName = 'Test Diver',
    countryCode = 'MT',
    certLevel = 'Open Water',
    agency = 'PADI',
    role = 'member',
    proRole = null,
    reviewsEnabled = false,
    priorDiveCount = 0,
    passwordHash = '',
  } = options;
  await database.execute(sql`
    INSERT INTO users (
      id, email, email_confirmed_at, password_hash, display_name, country_code, cert_level, agency, role,
      is_pro, pro_role, reviews_enabled, prior_dive_count)
    VALUES (
      ${id}, ${email}, now(), ${passwordHash}, ${displayName}, ${countryCode}, ${certLevel}, ${agency}, ${role},
      ${proRole !== null}, ${proRole}, ${reviewsEnabled}, ${priorDiveCount})`);
  const token = await createSession(database, id);
  return { ...createApiClient(baseUrl, token), id, token, account: await getAccount(database, id) };
}
