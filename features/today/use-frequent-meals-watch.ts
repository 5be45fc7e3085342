import { useEffect, useState } from 'react';

import { useJournal } from '@/hooks/use-journal';
import { useSession } from '@/hooks/use-session';

/**
 * Keeps the suggestions fresh from the first use of the log bar onwards, so that they are current
 * when the phone goes offline, and opening Today costs no request for them.
 */
export function useFrequentMealsWatch(isLogBarInUse: boolean): void {
  const { sync } = useSession();
  const isCached = useJournal(({ frequentMeals }) => frequentMeals !== null);
  const [isWatching, setIsWatching] = useState(!isCached);
  if (isLogBarInUse && !isWatching) setIsWatching(true);

  useEffect(
    () => (isWatching ? sync.watch({ type: 'frequentMeals' }) : undefined),
    [sync, isWatching],
  );
}
