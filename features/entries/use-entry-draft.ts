import { useState } from 'react';

import { editEntry } from '@/store/entry-reducers';
import type { JournalEntry } from '@/store/journal';
import type { EntryChanges } from '@/store/mutations';
import type { EntryItem } from '@/types/api';
import { API_LIMITS } from '@/types/api-limits';
import { isWithinItemLimits, scaleItem } from '@/utils/item-scaling';
import { validateLength, validateRequiredText } from '@/utils/validation';

export type EntryDraft = {
  /** The entry as it would be after saving. */
  entry: JournalEntry;
  /** The fields that differ from the saved entry. */
  changes: EntryChanges;
  hasChanges: boolean;
  isValid: boolean;
  portion: number;
  textError: string | undefined;
  portionError: string | undefined;
  editFields: (fields: Omit<EntryChanges, 'items'>) => void;
  setItems: (items: EntryItem[]) => void;
  setPortion: (portion: number) => void;
  clearEdits: () => void;
};

function pickChanges(
  savedEntry: JournalEntry,
  entry: JournalEntry,
  edits: EntryChanges,
): EntryChanges {
  const trimmedEntry = { ...entry, rawText: entry.rawText.trim() };
  const changedFields = (Object.keys(edits) as (keyof EntryChanges)[]).filter(
    (field) => JSON.stringify(trimmedEntry[field]) !== JSON.stringify(savedEntry[field]),
  );
  return Object.fromEntries(changedFields.map((field) => [field, trimmedEntry[field]]));
}

function validateText({ rawText, hasPhoto }: JournalEntry): string | undefined {
  const limits = API_LIMITS.EntryUpdate.rawText;
  return hasPhoto
    ? validateLength(rawText, limits)
    : validateRequiredText(rawText, limits, 'Write a few words for this entry.');
}

/**
 * Holds only the user's edits, on top of the live entry. An estimate that arrives meanwhile
 * therefore shows in the untouched fields, and never replaces an edited one.
 */
export function useEntryDraft(savedEntry: JournalEntry): EntryDraft {
  const [edits, setEdits] = useState<EntryChanges>({});
  // Kept apart from the items, so that trying several portions accumulates no rounding.
  const [portion, setPortion] = useState(1);

  const scaledEdits = edits.items
    ? { ...edits, items: edits.items.map((item) => scaleItem(item, portion)) }
    : edits;
  const entry = editEntry(savedEntry, scaledEdits);
  const changes = pickChanges(savedEntry, entry, edits);
  const textError = validateText(entry);
  const oversizedItem = entry.items.find((item) => !isWithinItemLimits(item));

  return {
    entry: { ...entry, status: editEntry(savedEntry, changes).status },
    changes,
    hasChanges: Object.keys(changes).length > 0,
    portion,
    isValid: textError === undefined && oversizedItem === undefined,
    textError,
    portionError:
      oversizedItem &&
      `That much ${oversizedItem.name} is more than one item can hold. Add it as a second item.`,
    editFields: (fields) => setEdits({ ...edits, ...fields }),
    setItems(items) {
      setEdits({ ...edits, items });
      setPortion(1);
    },
    setPortion(nextPortion) {
      setEdits({ items: savedEntry.items, ...edits });
      setPortion(nextPortion);
    },
    clearEdits() {
      setEdits({});
      setPortion(1);
    },
  };
}
