import type { AccountUpdate } from '@shotline/core/members/schemas';
import type { Account } from '@shotline/core/members/types';
import type { HttpClient } from './httpClient';

export function fetchAccount(http: HttpClient): Promise<Account> {
  return http.get('/me');
}

export function updateAccount(http: HttpClient, update: AccountUpdate): Promise<Account> {
  return http.patch('/me', update);
}
