import { type ApiClient, LONG_TIMEOUT_MS } from '@/services/api/client';
import type { ChatMessage, ChatPage } from '@/types/api';

const PAGE_SIZE = 30;

/** The latest page, or the one before the message with id `before`. */
export function fetchChatPage(api: ApiClient, before?: string): Promise<ChatPage> {
  return api.request((http) =>
    http.GET('/chat/messages', { params: { query: { before, limit: PAGE_SIZE } } }),
  );
}

/** Returns the reply. Sending the same `id` again returns the same reply for no further credit. */
export function sendChatMessage(
  api: ApiClient,
  body: { id: string; text: string },
): Promise<ChatMessage> {
  return api.request((http) => http.POST('/chat', { body }), { timeoutMs: LONG_TIMEOUT_MS });
}

export function reportChatMessage(api: ApiClient, id: string): Promise<unknown> {
  return api.request((http) =>
    http.POST('/chat/messages/{id}/report', { params: { path: { id } } }),
  );
}
