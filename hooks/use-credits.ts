import { useClockValue } from '@/hooks/use-clock';
import { useAccount } from '@/hooks/use-journal';
import { useServices } from '@/hooks/use-services';
import { getLocalDateTime } from '@/services/device/clock';
import type { Counter } from '@/types/api';
import { countCreditsLeft, COUNTER_LABELS } from '@/utils/credits';
import { formatTime } from '@/utils/date-formats';

export function useCreditsLeft(counter: Counter): number {
  const account = useAccount();
  return useClockValue((clock) => countCreditsLeft(account, counter, clock.getInstant()));
}

/** States a daily limit that has been reached, and when it resets. */
export function useLimitMessage(counter: Counter): string {
  const { limits, usage } = useAccount();
  const { time } = getLocalDateTime(useServices().clock, new Date(usage.resetsAt));
  const allowance = `${limits[counter]} ${COUNTER_LABELS[counter].toLowerCase()}`;
  return `You've used today's ${allowance}. More at ${time === '00:00' ? 'midnight' : formatTime(time)}.`;
}
