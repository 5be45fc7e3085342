import createClient, { type Client } from 'openapi-fetch';

import { ApiError } from '@/services/api/api-error';
import type { Services } from '@/services/services';
import type { Schemas } from '@/types/api';
import type { paths } from '@/types/api-schema';

export type HttpClient = Client<paths>;

type HttpResult<Data> = { data?: Data; error?: unknown; response: Response };
type RequestOptions = { idempotencyKey?: string; timeoutMs?: number };

export type ApiClient = {
  /** Sends one request and returns its body. Rejects with an ApiError. */
  request: <Data>(
    send: (http: HttpClient) => Promise<HttpResult<Data>>,
    options?: RequestOptions,
  ) => Promise<Data>;
};

type Credentials = { token: string; onUnauthorized?: () => void };

const DEFAULT_TIMEOUT_MS = 15_000;

/** For uploads, downloads and routes that wait for the language model. */
export const LONG_TIMEOUT_MS = 120_000;

function isErrorResponse(body: unknown): body is Schemas['ErrorResponse'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

function createResponseError({ response, error: body }: HttpResult<unknown>): ApiError {
  const { code, message } = isErrorResponse(body)
    ? body
    : { code: null, message: `Unexpected HTTP status ${response.status}` };
  const retryAfterMs = Number(response.headers.get('Retry-After')) * 1000;
  return new ApiError(response.status, code, message, retryAfterMs || null);
}

export function createApiClient(
  { apiUrl, fetch }: Pick<Services, 'apiUrl' | 'fetch'>,
  credentials?: Credentials,
): ApiClient {
  async function request<Data>(
    send: (http: HttpClient) => Promise<HttpResult<Data>>,
    { idempotencyKey, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
  ): Promise<Data> {
    // expo/fetch has no timeout of its own. This one also covers reading the body.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const http = createClient<paths>({
      baseUrl: apiUrl,
      headers: {
        Authorization: credentials && `Bearer ${credentials.token}`,
        'Idempotency-Key': idempotencyKey,
      },
      fetch: (httpRequest) => fetch(httpRequest, { signal: controller.signal }),
    });

    const result = await send(http)
      .catch((error: unknown) => {
        throw new ApiError(0, null, `No response: ${String(error)}`);
      })
      .finally(() => clearTimeout(timer));
    if (result.response.ok) return result.data as Data;

    const error = createResponseError(result);
    if (error.code === 'unauthorized') credentials?.onUnauthorized?.();
    throw error;
  }

  return { request };
}
