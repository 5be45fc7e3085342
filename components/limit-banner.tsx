import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { useLimitMessage } from '@/hooks/use-credits';
import { usePremiumAction } from '@/hooks/use-premium-action';
import type { Counter } from '@/types/api';

type Props = { counter: Counter; note?: string; onDismiss?: () => void };

export function LimitBanner({ counter, note = '', onDismiss }: Props): ReactElement {
  const message = `${useLimitMessage(counter)} ${note}`.trim();
  const action = usePremiumAction();
  return (
    <Banner
      icon="moon-outline"
      accent="indigo"
      message={message}
      action={action}
      onDismiss={onDismiss}
    />
  );
}
