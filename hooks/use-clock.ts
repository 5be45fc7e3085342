import { useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/use-services';
import { subscribeToForeground } from '@/services/device/app-state';
import { type Clock, getLocalDateTime } from '@/services/device/clock';

const TICK_INTERVAL_MS = 1000;

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  const unsubscribe = subscribeToForeground(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** A value derived from the current time. The component renders again only when it changes. */
export function useClockValue<Value extends string | number | boolean>(
  select: (clock: Clock) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => select(clock));
}

/** The local date, which follows midnight and travel. */
export function useToday(): string {
  return useClockValue((clock) => getLocalDateTime(clock).date);
}
