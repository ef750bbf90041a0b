import type { Account } from '@shotline/core/members/types';
import type { HttpClient } from './httpClient';

export function fetchAccount(http: HttpClient): Promise<Account> {
  return http.get('/me');
}
