import { getErrorCode } from '@/services/api/api-error';
import { type ApiClient, LONG_TIMEOUT_MS } from '@/services/api/client';
import type { Account, Schemas } from '@/types/api';

export function changePassword(api: ApiClient, body: Schemas['PasswordUpdate']): Promise<unknown> {
  return api.request((http) => http.PUT('/account/password', { body }));
}

export function submitPurchase(api: ApiClient, body: Schemas['PurchaseCreate']): Promise<Account> {
  return api.request((http) => http.POST('/billing/purchases', { body }));
}

/** Read as bytes, because decoding it as text would drop the byte order mark. */
export async function downloadExport(api: ApiClient): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(
    await api.request((http) => http.GET('/export.csv', { parseAs: 'arrayBuffer' }), {
      timeoutMs: LONG_TIMEOUT_MS,
    }),
  );
}

/** Sends the request again if its response is lost. A token that has stopped working then confirms it. */
export async function deleteAccount(api: ApiClient): Promise<void> {
  const sendRequest = (): Promise<unknown> =>
    api.request((http) => http.DELETE('/account'), { timeoutMs: LONG_TIMEOUT_MS });
  try {
    await sendRequest();
  } catch (firstError) {
    if (getErrorCode(firstError) !== null) throw firstError;
    await sendRequest().catch((error: unknown) => {
      if (getErrorCode(error) !== 'unauthorized') throw error;
    });
  }
}
