import { useEffect, useState } from 'react';

import { useSession } from '@/hooks/use-session';
import { getDay } from '@/store/journal';

/** The entry that the user last added to `date`. Entries that arrive in a snapshot do not count. */
export function useAddedEntryId(date: string): string | null {
  const { stores } = useSession();
  const [entryId, setEntryId] = useState<string | null>(null);

  useEffect(
    () =>
      stores.journal.subscribe((state, previous) => {
        if (state.snapshot !== previous.snapshot) return;
        const previousIds = new Set(getDay(previous.journal, date).entries.map(({ id }) => id));
        const addedEntry = getDay(state.journal, date).entries.find(
          ({ id }) => !previousIds.has(id),
        );
        if (addedEntry && addedEntry.source !== 'health') setEntryId(addedEntry.id);
      }),
    [stores, date],
  );

  return entryId;
}
