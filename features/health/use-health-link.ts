import { useState } from 'react';

import { useDeviceAccess } from '@/hooks/use-device-access';
import { useJournal } from '@/hooks/use-journal';
import { useSession } from '@/hooks/use-session';
import type { Access } from '@/store/status-store';

export type HealthLink = {
  /** The account wants Health data, and this phone may be asked for it. */
  isLinked: boolean;
  /** How the system answered the latest request on this screen. */
  requestedAccess: Access | undefined;
  setLinked: (shouldLink: boolean) => Promise<void>;
};

export function useHealthLink(): HealthLink {
  const { sync } = useSession();
  const healthLinked = useJournal(({ account }) => account.healthLinked);
  const { access, requestAccess } = useDeviceAccess('healthStore');
  const [requestedAccess, setRequestedAccess] = useState<Access>();

  async function setLinked(shouldLink: boolean): Promise<void> {
    const result = shouldLink ? await requestAccess() : undefined;
    setRequestedAccess(result);
    if (!shouldLink || result === 'granted')
      sync.enqueue({ type: 'updateAccount', changes: { healthLinked: shouldLink } });
  }

  return { isLinked: healthLinked && access === 'granted', requestedAccess, setLinked };
}
