import { useNavigation } from '@react-navigation/native';

import { getEntryTitle } from '@/features/entries/entry-presentation';
import type { EntryDraft } from '@/features/entries/use-entry-draft';
import { useLogEntry } from '@/features/entries/use-log-entry';
import { useToday } from '@/hooks/use-clock';
import { useOpenDay } from '@/hooks/use-open-day';
import { useSession } from '@/hooks/use-session';
import { TOAST_DURATION_MS, useToast } from '@/hooks/use-toast';
import type { JournalEntry } from '@/store/journal';
import type { EntryChanges } from '@/store/mutations';
import { formatRelativeDate } from '@/utils/date-formats';

export type EntryActions = {
  saveEntry: () => void;
  confirmEntry: () => void;
  estimateEntry: () => void;
  repeatEntry: () => void;
  deleteEntry: () => void;
};

// The toast's timer starts a render later, and Undo must work for as long as it shows.
const UNDO_DELAY_MS = TOAST_DURATION_MS + 1000;

export function useEntryActions(
  savedEntry: JournalEntry,
  draft: EntryDraft,
  leaveScreen: () => void,
): EntryActions {
  const navigation = useNavigation();
  const { sync } = useSession();
  const today = useToday();
  const showToast = useToast();
  const openDay = useOpenDay();
  const logEntry = useLogEntry();
  const entryId = savedEntry.id;

  function enqueueChanges(changes: EntryChanges): void {
    if (Object.keys(changes).length === 0) return;
    sync.enqueue({ type: 'updateEntry', entryId, changes });
    const { date, rawText, kind } = changes;
    // The server may finish estimating the old words first. While it has not, this request is free.
    if (draft.entry.status === 'pending' && (rawText ?? kind) !== undefined)
      sync.enqueue({ type: 'estimateEntry', entryId });
    if (date)
      showToast({
        message: `Moved to ${formatRelativeDate(date, today)}`,
        action: { label: 'View', onPress: () => openDay(date) },
      });
  }

  function saveEntry(): void {
    enqueueChanges(draft.changes);
    leaveScreen();
  }

  return {
    saveEntry,

    confirmEntry() {
      enqueueChanges({ ...draft.changes, confirmed: true });
      leaveScreen();
    },

    estimateEntry() {
      enqueueChanges(draft.changes);
      sync.enqueue({ type: 'estimateEntry', entryId });
      draft.clearEdits();
    },

    repeatEntry() {
      // A second tap arrives while the screen slides away.
      if (!navigation.isFocused()) return;
      const { kind, items, durationMin, distanceKm, kcalBurned } = draft.entry;
      saveEntry();
      logEntry({
        rawText: getEntryTitle(draft.entry),
        source: 'manual',
        date: today,
        kind,
        items,
        durationMin,
        distanceKm,
        kcalBurned,
      });
      openDay(today);
    },

    deleteEntry() {
      if (!navigation.isFocused()) return;
      leaveScreen();
      const undoDeletion = sync.enqueueUndoable({ type: 'deleteEntry', entryId }, UNDO_DELAY_MS);
      showToast({
        message: savedEntry.confirmed ? 'Entry deleted' : 'Photo discarded',
        action: { label: 'Undo', onPress: undoDeletion },
      });
    },
  };
}
