import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { Disclaimer } from '@/components/disclaimer';
import { ReportButton } from '@/components/report-button';
import { ResourcePlaceholder } from '@/components/resource-placeholder';
import { RichText } from '@/components/rich-text';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { FirstReading } from '@/features/readings/first-reading';
import { ReadingHeading } from '@/features/readings/reading-heading';
import { RegenerateFooter } from '@/features/readings/regenerate-footer';
import { useReadingGeneration } from '@/features/readings/use-reading-generation';
import { useJournal } from '@/hooks/use-journal';
import { useResource } from '@/hooks/use-resource';
import { useSession } from '@/hooks/use-session';
import { reportReading } from '@/services/api/readings';
import { getPeriodKey } from '@/store/journal';
import type { Period } from '@/types/api';

type Props = { title: string; period: Period; startDate: string };

export function ReadingView({ title, period, startDate }: Props): ReactElement {
  const { api } = useSession();
  const status = useResource({ type: 'reading', period, startDate });
  const reading = useJournal(({ readings }) => readings[getPeriodKey({ period, startDate })]);
  const generation = useReadingGeneration(period, startDate);
  const isUnknown = status === 'loading' || status === 'error';
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={title}
          action={
            reading && (
              <ReportButton
                subject="reading"
                variant="outlined"
                sendReport={() => reportReading(api, reading.id)}
              />
            )
          }
        />
      }
      footer={reading && <RegenerateFooter generation={generation} />}
    >
      <ReadingHeading period={period} startDate={startDate} createdAt={reading?.createdAt} />
      {isUnknown && (
        <ResourcePlaceholder status={status} subject="this reading" skeletonHeights={[240]} />
      )}
      {!isUnknown && !reading && <FirstReading generation={generation} />}
      {reading?.outdated && (
        <Banner icon="time-outline" message="Your entries have changed since this was written." />
      )}
      {reading && (
        <Card role="group" aria-label="Reading" variant="main">
          <RichText text={reading.text} variant="reading" />
        </Card>
      )}
      <Disclaimer />
    </ScrollScreen>
  );
}
