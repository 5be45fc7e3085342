import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { getLocalDateTime } from '@/services/device/clock';
import { playLightHaptic } from '@/services/device/haptics';
import type { NewEntry } from '@/store/mutations';

/** Returns the function that adds an entry at the current time of day. */
export function useLogEntry(): (fields: Omit<NewEntry, 'id' | 'time' | 'writtenOn'>) => void {
  const { clock, generateId } = useServices();
  const { sync } = useSession();
  return (fields) => {
    const { date: writtenOn, time } = getLocalDateTime(clock);
    sync.enqueue({
      type: 'createEntry',
      entry: { ...fields, id: generateId(), time, writtenOn },
    });
    playLightHaptic();
  };
}
