import type { ApiClient } from '@/services/api/client';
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

export function requestCode(api: ApiClient, email: string): Promise<unknown> {
  return api.request((http) => http.POST('/auth/code/request', { body: { email } }));
}

export function verifyCode(
  api: ApiClient,
  body: Schemas['CodeVerification'],
): Promise<Schemas['SessionResponse']> {
  return api.request((http) => http.POST('/auth/code/verify', { body }));
}
