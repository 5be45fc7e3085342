import { type ApiClient, LONG_TIMEOUT_MS } from '@/services/api/client';
import type { Schemas } from '@/types/api';

export function signUp(
  api: ApiClient,
  body: Schemas['SignupRequest'],
): Promise<Schemas['SessionResponse']> {
  return api.request((http) => http.POST('/auth/signup', { body }));
}

export function signIn(
  api: ApiClient,
  body: Schemas['LoginRequest'],
): Promise<Schemas['SessionResponse']> {
  return api.request((http) => http.POST('/auth/login', { body }));
}

export function revokeToken(api: ApiClient): Promise<unknown> {
  return api.request((http) => http.POST('/auth/logout'));
}

export function deleteAccount(api: ApiClient): Promise<unknown> {
  return api.request((http) => http.DELETE('/account'), { timeoutMs: LONG_TIMEOUT_MS });
}
