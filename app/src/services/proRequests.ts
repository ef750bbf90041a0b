import type { Page } from '@shotline/core/common/paging';
import type { ProRequest, ProRequestInput } from '@shotline/core/moderation/proRequests';
import type { HttpClient } from './httpClient';

/** Resolves to null when the member has made no request. */
export async function fetchLatestProRequest(http: HttpClient): Promise<ProRequest | null> {
  const { items } = await http.get<Page<ProRequest>>('/pro-requests', { limit: 1 });
  return items[0] ?? null;
}

export function submitProRequest(http: HttpClient, input: ProRequestInput): Promise<ProRequest> {
  return http.post('/pro-requests', input);
}
