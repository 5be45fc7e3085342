import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { useAccount } from '@/hooks/use-journal';
import { useServices } from '@/hooks/use-services';
import { getLocalDateTime } from '@/services/device/clock';
import type { Counter } from '@/types/api';
import { formatTime } from '@/utils/date-formats';

type Props = { counter: Counter; note?: string; onDismiss?: () => void };

export const COUNTER_LABELS: Record<Counter, string> = {
  parses: 'Text estimates',
  photos: 'Photo estimates',
  chats: 'Chat messages',
  readings: 'Readings',
};

/** States a daily limit that has been reached, and when it resets. */
export function LimitBanner({ counter, note = '', onDismiss }: Props): ReactElement {
  const { clock } = useServices();
  const { limits, usage } = useAccount();
  const { time } = getLocalDateTime(clock, new Date(usage.resetsAt));
  const allowance = `${limits[counter]} ${COUNTER_LABELS[counter].toLowerCase()}`;
  const resetTime = time === '00:00' ? 'midnight' : formatTime(time);
  return (
    <Banner
      icon="moon-outline"
      accent="indigo"
      message={`That's today's ${allowance}. They're back at ${resetTime}. ${note}`.trim()}
      onDismiss={onDismiss}
    />
  );
}
