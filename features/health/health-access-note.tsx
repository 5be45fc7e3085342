import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import type { HealthLink } from '@/features/health/use-health-link';
import { useJournal } from '@/hooks/use-journal';
import { useServices } from '@/hooks/use-services';

/** Says how to allow access: after a denial, or while no data arrives, since iOS hides a denial. */
export function HealthAccessNote({
  link: { isLinked, requestedAccess },
}: {
  link: HealthLink;
}): ReactElement | null {
  const { healthStore } = useServices();
  const hasHealthData = useJournal(({ days }) =>
    Object.values(days).some(
      ({ metrics }) => metrics.stepsSource === 'health' || metrics.sleepSource === 'health',
    ),
  );
  const action = { label: 'Open', onPress: healthStore.openSettings };

  if (isLinked)
    return hasHealthData ? null : (
      <Banner
        icon="heart-outline"
        message={`Nothing from Health yet? ${healthStore.accessHint}`}
        action={action}
      />
    );
  if (requestedAccess === undefined) return null;
  if (requestedAccess === 'unavailable')
    return (
      <Banner
        icon="heart-outline"
        message="Health isn't set up on this phone. You can add sleep yourself, and steps still count."
      />
    );
  return (
    <Banner
      icon="heart-outline"
      message={`That's fine: you can add sleep yourself, and steps still count. Changed your mind? ${healthStore.accessHint}`}
      action={action}
    />
  );
}
