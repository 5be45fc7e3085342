import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useJournal } from '@/hooks/use-journal';
import { useSession, useStatus } from '@/hooks/use-session';
import { hasResource, type Resource } from '@/services/sync/resources';

export type ResourceStatus = 'ready' | 'loading' | 'offline' | 'error';

/** Keeps `resource` fresh while the screen is focused. Read its data with `useJournal`. */
export function useResource(resource: Resource): ResourceStatus {
  const { sync } = useSession();
  // Compared by value, so that callers can pass an object literal.
  const resourceJson = JSON.stringify(resource);
  useFocusEffect(useCallback(() => sync.watch(JSON.parse(resourceJson)), [sync, resourceJson]));

  const isCached = useJournal((journal) => hasResource(journal, resource));
  return useStatus(({ isOnline, failureCount }) => {
    if (isCached) return 'ready';
    if (!isOnline) return 'offline';
    return failureCount > 0 ? 'error' : 'loading';
  });
}
