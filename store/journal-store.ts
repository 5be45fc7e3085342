import { createStore, type StoreApi } from 'zustand';

import { applyMutation } from '@/store/apply-mutation';
import { replaceEntry } from '@/store/entry-reducers';
import type { Journal } from '@/store/journal';
import type { Mutation, QueuedMutation, RejectedMutation } from '@/store/mutations';

export type JournalData = {
  /** What the server is known to hold. */
  snapshot: Journal;
  queue: QueuedMutation[];
  rejected: RejectedMutation[];
};

export type JournalState = JournalData & {
  /** `snapshot` with `queue` applied: what every screen shows. */
  journal: Journal;
  enqueueMutation: (queued: QueuedMutation) => void;
  acknowledgeMutation: (queued: QueuedMutation) => void;
  replaceMutation: (queued: QueuedMutation) => void;
  rejectMutation: (id: string, reason: string) => void;
  /** Removes a mutation from `queue` and `rejected`. */
  discardMutation: (id: string) => void;
  updateSnapshot: (update: (snapshot: Journal) => Journal) => void;
};

export type JournalStore = StoreApi<JournalState>;

function applyQueue({ snapshot, queue }: JournalData): Journal {
  return queue.reduce((journal, { mutation }) => applyMutation(journal, mutation), snapshot);
}

/** A day's step count only grows, so a queued count is redundant once a higher one follows it. */
function isSuperseded(earlier: Mutation, later: Mutation): boolean {
  return (
    earlier.type === 'setSteps' &&
    later.type === 'setSteps' &&
    earlier.date === later.date &&
    earlier.steps <= later.steps
  );
}

function foldMutation(snapshot: Journal, mutation: Mutation): Journal {
  const folded = applyMutation(snapshot, mutation);
  if (mutation.type !== 'createPhotoEntry') return folded;
  // The local file is deleted once the server has the photo.
  return replaceEntry(folded, mutation.entry.id, (entry) => ({
    ...entry,
    localPhotoId: undefined,
  }));
}

export function createJournalStore(initialData: JournalData): JournalStore {
  return createStore<JournalState>((set, get) => {
    function commitChanges(changes: Partial<JournalData>): void {
      set({ ...changes, journal: applyQueue({ ...get(), ...changes }) });
    }

    function omitMutation(id: string): Pick<JournalData, 'queue' | 'rejected'> {
      const { queue, rejected } = get();
      return {
        queue: queue.filter((other) => other.id !== id),
        rejected: rejected.filter((other) => other.id !== id),
      };
    }

    return {
      ...initialData,
      journal: applyQueue(initialData),

      enqueueMutation({ id, mutation }) {
        const { queue, rejected } = omitMutation(id);
        set({
          queue: [
            ...queue.filter((earlier) => !isSuperseded(earlier.mutation, mutation)),
            { id, mutation },
          ],
          rejected,
          // Applying only the new mutation keeps a tap equally fast behind a long offline queue.
          journal: applyMutation(get().journal, mutation),
        });
      },

      acknowledgeMutation({ id, mutation }) {
        commitChanges({ ...omitMutation(id), snapshot: foldMutation(get().snapshot, mutation) });
      },

      replaceMutation(queued) {
        commitChanges({
          queue: get().queue.map((other) => (other.id === queued.id ? queued : other)),
        });
      },

      rejectMutation(id, reason) {
        const queued = get().queue.find((other) => other.id === id);
        const { queue, rejected } = omitMutation(id);
        if (queued) commitChanges({ queue, rejected: [...rejected, { ...queued, reason }] });
      },

      discardMutation: (id) => commitChanges(omitMutation(id)),

      updateSnapshot: (update) => commitChanges({ snapshot: update(get().snapshot) }),
    };
  });
}
