import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { ScreenIntroduction } from '@/components/screen-introduction';
import { ScrollScreen } from '@/components/scroll-screen';
import { sizes } from '@/constants/theme';
import { HealthLinkCard } from '@/features/health/health-link-card';
import { NameField } from '@/features/settings/name-field';
import { UnitsControl } from '@/features/settings/units-control';
import { WaterTapCard } from '@/features/settings/water-tap-card';
import { useDeviceAccess } from '@/hooks/use-device-access';
import { useAccount } from '@/hooks/use-journal';
import { useSession } from '@/hooks/use-session';
import { useWindowSize } from '@/hooks/use-window-size';

const consentCard = (
  <ListGroup>
    <ListRow
      icon="sparkles"
      iconSize={sizes.touchTarget}
      title="How estimates are made"
      description="What you log, and any Health data you connect, is sent to an AI model for estimates, readings and chat."
    />
  </ListGroup>
);

export function OnboardingScreen(): ReactElement {
  const { sync } = useSession();
  const account = useAccount();
  const { isShort } = useWindowSize();
  const pedometer = useDeviceAccess('pedometer');
  const [units, setUnits] = useState(account.units);
  const [waterTapMl, setWaterTapMl] = useState(account.waterTapMl);
  const form = useForm({ defaultValues: { displayName: account.displayName } });

  const submitForm = form.handleSubmit(({ displayName }) => {
    const changes = { displayName: displayName.trim(), units, waterTapMl, aiConsentAccepted: true };
    sync.enqueue({ type: 'updateAccount', changes });
    void pedometer.requestAccess();
  });

  return (
    <ScrollScreen footer={<Button label="Agree and start" onPress={submitForm} />}>
      <ScreenIntroduction
        title="Make it yours"
        message="You can change all of this later in Settings."
      />
      {/* What the button agrees to is in view without scrolling. */}
      {isShort && consentCard}
      <NameField control={form.control} />
      <Field label="Units">
        <UnitsControl units={units} onChange={setUnits} />
      </Field>
      <WaterTapCard waterTapMl={waterTapMl} units={units} onChange={setWaterTapMl} />
      <HealthLinkCard />
      {!isShort && consentCard}
    </ScrollScreen>
  );
}
