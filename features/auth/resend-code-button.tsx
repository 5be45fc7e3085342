import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useClockValue } from '@/hooks/use-clock';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import { describeError } from '@/services/api/api-error';
import { requestCode } from '@/services/api/auth';
import { createApiClient } from '@/services/api/client';

const RESEND_DELAY_MS = 30_000;

export function ResendCodeButton({ email }: { email: string }): ReactElement {
  const services = useServices();
  const showToast = useToast();
  const [sentAt, setSentAt] = useState(services.clock.getInstant);
  const secondsLeft = useClockValue((clock) =>
    Math.max(
      0,
      Math.ceil((sentAt.getTime() + RESEND_DELAY_MS - clock.getInstant().getTime()) / 1000),
    ),
  );

  async function resendCode(): Promise<void> {
    setSentAt(services.clock.getInstant());
    const message = await requestCode(createApiClient(services), email).then(
      () => 'A new code is on its way.',
      describeError,
    );
    showToast({ message });
  }

  if (secondsLeft === 0)
    return <Button label="Send a new code" variant="text" onPress={resendCode} />;
  return (
    <Text variant="small" color="textMuted" centered>
      You can ask for a new code in {secondsLeft} s
    </Text>
  );
}
