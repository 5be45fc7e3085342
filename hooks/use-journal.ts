import { useStore } from 'zustand';

import { useSession } from '@/hooks/use-session';
import type { Journal } from '@/store/journal';
import type { Account } from '@/types/api';

/** Selects from the snapshot with the queue applied. `select` must not build a new object or array. */
export function useJournal<Value>(select: (journal: Journal) => Value): Value {
  return useStore(useSession().stores.journal, ({ journal }) => select(journal));
}

export function useAccount(): Account {
  return useJournal(({ account }) => account);
}
