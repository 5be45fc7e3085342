import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { HealthLinkCard } from '@/features/health/health-link-card';
import { useDeviceAccess } from '@/hooks/use-device-access';
import { useServices } from '@/hooks/use-services';
import type { Access } from '@/store/status-store';

const EXPLANATIONS: Record<Access, string> = {
  granted: 'This phone counts your steps all day. Health adds the steps of your watch.',
  undetermined: 'This phone can count your steps by itself.',
  denied: "To count steps, allow motion or physical activity for Dayleaf in your phone's Settings.",
  unavailable: 'This phone has no step counter. Health can supply your steps instead.',
};

export function StepsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { pedometer, openSystemSettings } = useServices();
  const { access = 'undetermined', requestAccess } = useDeviceAccess('pedometer');
  return (
    <Sheet title="Steps" onClose={onClose}>
      <Text color="textMuted">
        {access === 'granted' && !pedometer.countSteps
          ? 'This phone counts steps only while Dayleaf is open. Connect Health for the whole day.'
          : EXPLANATIONS[access]}
      </Text>
      <HealthLinkCard />
      {access === 'undetermined' && <Button label="Count my steps" onPress={requestAccess} />}
      {access === 'denied' && (
        <Button label="Open Settings" variant="secondary" onPress={openSystemSettings} />
      )}
    </Sheet>
  );
}
