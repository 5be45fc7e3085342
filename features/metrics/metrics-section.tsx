import type { ReactElement } from 'react';

import { Columns } from '@/components/columns';
import { SectionHeader } from '@/components/section-header';
import { SleepTile } from '@/features/metrics/sleep-tile';
import { StepsTile } from '@/features/metrics/steps-tile';
import { WaterCard } from '@/features/metrics/water-card';

export function MetricsSection({ date }: { date: string }): ReactElement {
  return (
    <>
      <SectionHeader title="Sleep, steps and water" />
      <Columns minColumnWidth={140}>
        <SleepTile date={date} />
        <StepsTile date={date} />
      </Columns>
      <WaterCard date={date} />
    </>
  );
}
