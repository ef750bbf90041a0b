import type { PasswordChange } from '@shotline/core/members/authSchemas';
import type { AccountUpdate } from '@shotline/core/members/schemas';
import type { Account, PhoneUpdateResult } from '@shotline/core/members/types';
import type { HttpClient } from './httpClient';

export function fetchAccount(http: HttpClient): Promise<Account> {
  return http.get('/me');
}

export function updateAccount(http: HttpClient, update: AccountUpdate): Promise<Account> {
  return http.patch('/me', update);
}

export function changePassword(http: HttpClient, input: PasswordChange): Promise<void> {
  return http.put('/me/password', input);
}

export function savePhone(http: HttpClient, phone: string | null): Promise<PhoneUpdateResult> {
  return http.put('/me/phone', { phone });
}

export function confirmPhone(http: HttpClient, code: string): Promise<Account> {
  return http.post('/me/phone/confirm', { code });
}

export function deleteAccount(http: HttpClient): Promise<void> {
  return http.delete('/me');
}

export function fetchAccountExport(http: HttpClient): Promise<object> {
  return http.get('/me/export');
}
