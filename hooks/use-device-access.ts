import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { useSession, useStatus } from '@/hooks/use-session';
import { runWhenActive } from '@/services/device/app-state';
import type { Session } from '@/services/session/session';
import type { Access, GuardedService } from '@/store/status-store';

type DeviceAccess = {
  /** Undefined until the phone has answered. */
  access: Access | undefined;
  requestAccess: () => Promise<Access>;
};

function recordAccess({ stores }: Session, name: GuardedService, access: Access): Access {
  stores.status.setState((status) => ({ access: { ...status.access, [name]: access } }));
  return access;
}

/** A service's permission, checked again when the user returns from the phone's Settings. */
export function useDeviceAccess(name: GuardedService): DeviceAccess {
  const service = useServices()[name];
  const session = useSession();

  useEffect(
    () => runWhenActive(async () => recordAccess(session, name, await service.getAccess())),
    [session, name, service],
  );

  return {
    access: useStatus(({ access }) => access[name]),
    requestAccess: async () => recordAccess(session, name, await service.requestAccess()),
  };
}
