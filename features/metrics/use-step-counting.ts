import { useEffect } from 'react';

import { startStepCounting } from '@/features/metrics/step-counting';
import { useDeviceAccess } from '@/hooks/use-device-access';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';

/** Runs also while Health is linked, since iOS hides whether Health will supply any steps. */
export function useStepCounting(): void {
  const services = useServices();
  const session = useSession();
  const { access } = useDeviceAccess('pedometer');
  useEffect(
    () => (access === 'granted' ? startStepCounting(services, session) : undefined),
    [access, services, session],
  );
}
