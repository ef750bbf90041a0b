import type { CodeRequest, CodeSignIn, PasswordSignIn, Registration } from '@shotline/core/members/authSchemas';
import type { AuthResult, CodeSignInResult } from '@shotline/core/members/types';
import { setOnline } from '@/stores/connectionStore';
import { createHttpClient, type HttpClient } from './httpClient';

/** A client for a session that is not the device's current one: not yet started, or already ended. */
export function createTokenClient(baseUrl: string, token: string): HttpClient {
  return createHttpClient({
    baseUrl,
    getToken: () => token,
    onTokenRefused: () => undefined,
    onReachability: setOnline,
  });
}

export function registerAccount(http: HttpClient, registration: Registration): Promise<AuthResult> {
  return http.post('/auth/register', registration);
}

export function signInWithPassword(http: HttpClient, input: PasswordSignIn): Promise<AuthResult> {
  return http.post('/auth/login', input);
}

export function requestSignInCode(http: HttpClient, identifier: CodeRequest): Promise<void> {
  return http.post('/auth/code/request', identifier);
}

export function signInWithCode(http: HttpClient, input: CodeSignIn): Promise<CodeSignInResult> {
  return http.post('/auth/code/verify', input);
}

export function resetAccount(http: HttpClient, newPassword: string): Promise<AuthResult> {
  return http.post('/me/reset', { newPassword });
}

export function revokeSession(http: HttpClient): Promise<void> {
  return http.post('/auth/logout');
}
