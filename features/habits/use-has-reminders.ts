import { useJournal } from '@/hooks/use-journal';

export function useHasReminders(): boolean {
  return useJournal(
    ({ account, habits }) =>
      account.remindersEnabled &&
      (habits ?? []).some(({ reminder, archived }) => reminder && !archived),
  );
}
