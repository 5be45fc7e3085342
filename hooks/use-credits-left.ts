import { useClockValue } from '@/hooks/use-clock';
import { useAccount } from '@/hooks/use-journal';
import type { Counter } from '@/types/api';
import { countCreditsLeft } from '@/utils/credits';

export function useCreditsLeft(counter: Counter): number {
  const account = useAccount();
  return useClockValue((clock) => countCreditsLeft(account, counter, clock.getInstant()));
}
