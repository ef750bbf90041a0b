import type { ErrorPayload } from '@shotline/core/common/errors';
import axios, { type AxiosRequestConfig } from 'axios';
import { createNetworkError, RequestError } from '@/lib/errors';

export interface ConnectionOptions {
  baseUrl: string;
  getToken(): string | null;
  /** Called when the server refuses `token`, with the error code. */
  onTokenRefused(token: string, code: string): void;
  onReachability(isReachable: boolean): void;
}

/** Every method resolves to the response body and rejects with RequestError. */
export interface HttpClient {
  baseUrl: string;
  get<Result>(path: string, params?: object): Promise<Result>;
  post<Result = void>(path: string, body?: object, config?: AxiosRequestConfig): Promise<Result>;
  put<Result = void>(path: string, body?: object): Promise<Result>;
  patch<Result = void>(path: string, body: object): Promise<Result>;
  delete<Result = void>(path: string, params?: object): Promise<Result>;
}

const REQUEST_TIMEOUT_MS = 20_000;

const TOKEN_REFUSAL_CODES = ['invalid_token', 'account_deleted', 'account_suspended'];

/** `onServerTime` receives each response's Date header in epoch milliseconds. */
export function createHttpClient(options: ConnectionOptions, onServerTime?: (serverTime: number) => void): HttpClient {
  const instance = axios.create({ baseURL: options.baseUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: () => true });

  function rejectUnreachable(message: string): never {
    options.onReachability(false);
    throw createNetworkError(message);
  }

  async function sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
    const token = options.getToken();
    const { status, data, headers } = await instance
      .request<unknown>({ ...config, headers: token ? { Authorization: `Bearer ${token}` } : {} })
      .catch((error: Error) => rejectUnreachable(error.message));

    const payload = (data as { error?: ErrorPayload } | null)?.error;
    const isApiResponse =
      status < 300 ? status === 204 || status === 202 || typeof data === 'object' : typeof payload?.code === 'string';
    // A captive portal or proxy page must neither acknowledge nor fail a queued write.
    if (!isApiResponse) rejectUnreachable(`Response with status ${status} is not from the API`);

    options.onReachability(true);
    if (typeof headers.date === 'string') onServerTime?.(Date.parse(headers.date));

    if (status < 300 || !payload) return data as Result;
    if (token && TOKEN_REFUSAL_CODES.includes(payload.code)) options.onTokenRefused(token, payload.code);
    throw new RequestError(status, payload);
  }

  return {
    baseUrl: options.baseUrl,
    get: (url, params) => sendRequest({ url, params }),
    post: (url, data, config) => sendRequest({ ...config, method: 'POST', url, data }),
    put: (url, data) => sendRequest({ method: 'PUT', url, data }),
    patch: (url, data) => sendRequest({ method: 'PATCH', url, data }),
    delete: (url, params) => sendRequest({ method: 'DELETE', url, params }),
  };
}
