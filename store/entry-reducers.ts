import { findEntry, type Journal, type JournalEntry, updateDay } from '@/store/journal';
import type { EntryChanges, MutationOf, NewEntry } from '@/store/mutations';
import type { EntryKind } from '@/types/api';
import { sumNutrition } from '@/utils/nutrition';

type EntryFields = Pick<
  JournalEntry,
  'id' | 'date' | 'time' | 'kind' | 'source' | 'status' | 'rawText'
> &
  Partial<JournalEntry>;

const NUMBER_FIELDS = ['items', 'durationMin', 'distanceKm', 'kcalBurned'] as const;

const FIELDS_CLEARED_BY_KIND: Record<EntryKind, Partial<JournalEntry>> = {
  food: { durationMin: null, distanceKm: null, kcalBurned: null },
  activity: { items: [] },
  leisure: { items: [], distanceKm: null, kcalBurned: null },
};

/** Adds an entry in time order, with totals computed from its items. An existing id is kept as it is. */
export function addEntry(journal: Journal, fields: EntryFields): Journal {
  if (findEntry(journal, ({ id }) => id === fields.id)) return journal;
  const entry: JournalEntry = {
    // The server's timestamp replaces this one with the next snapshot.
    createdAt: `${fields.date}T${fields.time}`,
    hasPhoto: false,
    confirmed: true,
    externalId: null,
    items: [],
    setLogs: [],
    ...fields,
    ...sumNutrition(fields.items ?? []),
    durationMin: fields.durationMin ?? null,
    distanceKm: fields.distanceKm ?? null,
    kcalBurned: fields.kcalBurned ?? null,
  };
  return updateDay(journal, entry.date, ({ entries }) => ({
    entries: [
      ...entries.filter(({ time }) => time <= entry.time),
      entry,
      ...entries.filter(({ time }) => time > entry.time),
    ],
  }));
}

export function addTextEntry(
  journal: Journal,
  { kind = 'auto', source = 'text', items = [], ...fields }: NewEntry,
): Journal {
  return addEntry(journal, {
    ...fields,
    kind: kind === 'auto' ? 'food' : kind,
    source,
    status: source === 'manual' ? 'edited' : 'pending',
    items,
  });
}

export function addPhotoEntry(
  journal: Journal,
  { entry: { note, ...fields }, photoId }: MutationOf<'createPhotoEntry'>,
): Journal {
  const isManual = fields.source === 'manual';
  return addEntry(journal, {
    ...fields,
    kind: 'food',
    rawText: note,
    status: isManual ? 'edited' : 'pending',
    confirmed: isManual,
    hasPhoto: true,
    localPhotoId: photoId,
  });
}

export function removeEntry(journal: Journal, entryId: string): Journal {
  const entry = findEntry(journal, ({ id }) => id === entryId);
  if (!entry) return journal;
  return updateDay(journal, entry.date, ({ entries }) => ({
    entries: entries.filter(({ id }) => id !== entryId),
  }));
}

export function replaceEntry(
  journal: Journal,
  entryId: string,
  update: (entry: JournalEntry) => JournalEntry,
): Journal {
  const entry = findEntry(journal, ({ id }) => id === entryId);
  if (!entry) return journal;
  const updatedEntry = update(entry);
  const hasMoved = updatedEntry.date !== entry.date || updatedEntry.time !== entry.time;
  if (hasMoved) return addEntry(removeEntry(journal, entryId), updatedEntry);
  return updateDay(journal, entry.date, ({ entries }) => ({
    entries: entries.map((other) => (other === entry ? updatedEntry : other)),
  }));
}

export function editEntry(entry: JournalEntry, changes: EntryChanges): JournalEntry {
  const hasNewNumbers = NUMBER_FIELDS.some((field) => changes[field] !== undefined);
  const editedEntry: JournalEntry = {
    ...entry,
    ...changes,
    status: hasNewNumbers ? 'edited' : entry.status,
    ...FIELDS_CLEARED_BY_KIND[changes.kind ?? entry.kind],
  };
  return { ...editedEntry, ...sumNutrition(editedEntry.items) };
}
