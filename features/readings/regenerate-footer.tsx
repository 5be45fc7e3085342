import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { FooterNote } from '@/components/footer-note';
import { LimitBanner } from '@/components/limit-banner';
import type { ReadingGeneration } from '@/features/readings/use-reading-generation';
import { useCreditsLeft } from '@/hooks/use-credits';
import { useStatus } from '@/hooks/use-session';
import { describeError } from '@/services/api/api-error';

export function RegenerateFooter({
  generation: { isWriting, error, generateReading },
}: {
  generation: ReadingGeneration;
}): ReactElement {
  const isOnline = useStatus((status) => status.isOnline);
  const creditsLeft = useCreditsLeft('readings');

  if (!isOnline)
    return (
      <Banner
        icon="cloud-offline-outline"
        message="You're offline. A new reading needs a connection."
      />
    );
  if (creditsLeft === 0 && !isWriting) return <LimitBanner counter="readings" />;
  return (
    <>
      {error !== null && <Banner accent="amber" message={describeError(error)} />}
      <Button
        label="Regenerate"
        icon="refresh"
        variant="secondary"
        isLoading={isWriting}
        onPress={() => generateReading({ regenerate: true })}
      />
      <FooterNote>Uses 1 reading · {creditsLeft} left today</FooterNote>
    </>
  );
}
