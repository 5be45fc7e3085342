import { useJournal } from '@/hooks/use-journal';
import { useSession } from '@/hooks/use-session';
import { playLightHaptic } from '@/services/device/haptics';
import { isHabitDone } from '@/store/journal';

export function useHabitCheck(
  habitId: string,
  date: string,
): { isDone: boolean; toggleCheck: () => void } {
  const { sync } = useSession();
  const isDone = useJournal((journal) => isHabitDone(journal, habitId, date));

  function toggleCheck(): void {
    sync.enqueue({ type: 'checkHabit', habitId, date, done: !isDone });
    playLightHaptic();
  }

  return { isDone, toggleCheck };
}
