import { type ApiClient, LONG_TIMEOUT_MS } from '@/services/api/client';
import type { Reading, Schemas } from '@/types/api';

export function createReading(
  api: ApiClient,
  body: Schemas['ReadingCreate'],
  idempotencyKey: string,
): Promise<Reading> {
  return api.request((http) => http.POST('/readings', { body }), {
    idempotencyKey,
    timeoutMs: LONG_TIMEOUT_MS,
  });
}

export function reportReading(api: ApiClient, id: string): Promise<unknown> {
  return api.request((http) => http.POST('/readings/{id}/report', { params: { path: { id } } }));
}
