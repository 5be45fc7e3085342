import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { useDeviceAccess } from '@/hooks/use-device-access';
import { useServices } from '@/hooks/use-services';

/** Shown beside a reminder that is switched on, while this phone would not deliver it. */
export function ReminderAccessNote(): ReactElement | null {
  const { openSystemSettings } = useServices();
  const { access, requestAccess } = useDeviceAccess('notifier');
  if (access !== 'denied' && access !== 'undetermined') return null;
  return (
    <Banner
      icon="notifications-off-outline"
      message="Reminders need notifications, which are off for Dayleaf on this phone."
      action={{ label: 'Allow', onPress: access === 'denied' ? openSystemSettings : requestAccess }}
    />
  );
}
