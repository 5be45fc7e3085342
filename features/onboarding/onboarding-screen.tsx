import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { FormTextField } from '@/components/form-text-field';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { ScrollScreen } from '@/components/scroll-screen';
import { Text } from '@/components/text';
import { sizes, spacing } from '@/constants/theme';
import { HealthLinkCard } from '@/features/health/health-link-card';
import { UnitsControl } from '@/features/settings/units-control';
import { WaterTapCard } from '@/features/settings/water-tap-card';
import { useDeviceAccess } from '@/hooks/use-device-access';
import { useAccount } from '@/hooks/use-journal';
import { useSession } from '@/hooks/use-session';
import { API_LIMITS } from '@/types/api-limits';
import { validateRequiredText } from '@/utils/validation';

export function OnboardingScreen(): ReactElement {
  const { sync } = useSession();
  const account = useAccount();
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
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          Make it yours
        </Text>
        <Text color="textMuted">You can change all of this later in Settings.</Text>
      </View>
      <FormTextField
        control={form.control}
        name="displayName"
        label="What should we call you?"
        placeholder="Your name"
        autoComplete="given-name"
        autoCapitalize="words"
        enterKeyHint="done"
        validate={(text) =>
          validateRequiredText(
            text,
            API_LIMITS.AccountUpdate.displayName,
            'Enter a name. Any name will do.',
          )
        }
      />
      <Field label="Units">
        <UnitsControl units={units} onChange={setUnits} />
      </Field>
      <WaterTapCard waterTapMl={waterTapMl} units={units} onChange={setWaterTapMl} />
      <HealthLinkCard />
      <ListGroup>
        <ListRow
          icon="sparkles"
          iconSize={sizes.touchTarget}
          title="How estimates are made"
          description="What you log, and any Health data you connect, is sent to an AI model for estimates, readings and chat."
        />
      </ListGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, marginTop: spacing.lg },
});
