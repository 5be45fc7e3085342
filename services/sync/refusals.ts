import { ApiError } from '@/services/api/api-error';
import { findEntry, type Journal } from '@/store/journal';
import type { Mutation, QueuedMutation } from '@/store/mutations';
import type { EstimateCounter } from '@/store/status-store';
import type { UserStores } from '@/store/user-stores';

const RETRIED_STATUSES = [401, 408, 429];

/**
 * The code with which the server refused a request for good, or null if a retry may succeed.
 * A 4xx without a code comes from a proxy or a captive portal, and is retried.
 */
export function getRefusalCode(error: unknown): string | null {
  if (!(error instanceof ApiError) || error.status < 400 || error.status >= 500) return null;
  return error.code === 'limit' || !RETRIED_STATUSES.includes(error.status) ? error.code : null;
}

function convertToManual(mutation: Mutation): Mutation | null {
  switch (mutation.type) {
    case 'createEntry':
      return { ...mutation, entry: { ...mutation.entry, source: 'manual' } };
    case 'createPhotoEntry':
      return { ...mutation, entry: { ...mutation.entry, source: 'manual' } };
    default:
      return null;
  }
}

function getChargedCounter(journal: Journal, mutation: Mutation): EstimateCounter {
  const hasPhoto =
    mutation.type === 'estimateEntry'
      ? findEntry(journal, ({ id }) => id === mutation.entryId)?.hasPhoto
      : mutation.type === 'createPhotoEntry';
  return hasPhoto ? 'photos' : 'parses';
}

/** Takes a refused mutation out of the way of the queue without losing what the user wrote. */
export function handleRefusal(stores: UserStores, queued: QueuedMutation, code: string): void {
  const { snapshot, replaceMutation, rejectMutation, discardMutation } = stores.journal.getState();
  if (code === 'limit') {
    stores.status.setState({ reachedLimit: getChargedCounter(snapshot, queued.mutation) });
    const mutation = convertToManual(queued.mutation);
    if (mutation) replaceMutation({ id: queued.id, mutation });
    else discardMutation(queued.id);
  } else {
    rejectMutation(queued.id, code);
  }
}
