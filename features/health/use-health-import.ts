import { useEffect } from 'react';

import { importHealthRecords } from '@/features/health/health-import';
import { useHealthLink } from '@/features/health/use-health-link';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { runWhenActive } from '@/services/device/app-state';

export function useHealthImport(): void {
  const services = useServices();
  const session = useSession();
  const { isLinked } = useHealthLink();
  useEffect(
    () => (isLinked ? runWhenActive(() => importHealthRecords(services, session)) : undefined),
    [isLinked, services, session],
  );
}
