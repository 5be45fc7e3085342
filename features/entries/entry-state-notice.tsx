import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { getEntryState, hasNumbers, isMeasured } from '@/features/entries/entry-presentation';
import { useStatus } from '@/hooks/use-session';
import type { Entry } from '@/types/api';

type Props = { entry: Entry; hasNewText: boolean };

export function EntryStateNotice({ entry, hasNewText }: Props): ReactElement | null {
  const isOnline = useStatus((status) => status.isOnline);
  switch (getEntryState(entry)) {
    case 'pending':
      return isOnline ? (
        <Banner icon="sparkles-outline" message="Working out the estimate…" />
      ) : (
        <Banner
          icon="cloud-offline-outline"
          message="Saved on this phone. The estimate comes when you're back online."
        />
      );
    case 'failed':
      return (
        <Banner
          accent="amber"
          icon="help-circle-outline"
          message={
            hasNumbers(entry)
              ? 'No new estimate this time, so the earlier one stays.'
              : 'No estimate yet. Try other words, or fill it in yourself.'
          }
        />
      );
    case 'unconfirmed':
      return (
        <Banner accent="green" icon="eye-outline" message="These items count once you confirm." />
      );
    default:
      return hasNewText && hasNumbers(entry) && !isMeasured(entry) ? (
        <Banner message="The numbers are for the earlier words. Re-estimate to update them." />
      ) : null;
  }
}
