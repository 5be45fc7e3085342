import type { ReactElement } from 'react';

import { Card } from '@/components/card';
import { Columns } from '@/components/columns';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useJournal } from '@/hooks/use-journal';
import type { Summary, Units } from '@/types/api';
import { formatDuration } from '@/utils/date-formats';
import { formatNumber } from '@/utils/numbers';
import { convertFromMetric, getUnit } from '@/utils/units';

/** Shorter than on Today, to fit a third of the screen. */
function formatWater(waterMl: number, units: Units): string {
  if (units === 'metric' && waterMl >= 1000) return `${formatNumber(waterMl / 1000, 1)} l`;
  return `${formatNumber(convertFromMetric(waterMl, 'volume', units))} ${getUnit('volume', units).symbol}`;
}

export function MetricAverages({
  figures: { waterMl, sleepMin, steps },
}: {
  figures: Summary['averages'];
}): ReactElement {
  const units = useJournal(({ account }) => account.units);
  const tiles = [
    {
      label: 'Water',
      icon: 'water',
      accent: 'blue',
      value: waterMl > 0 ? formatWater(waterMl, units) : null,
    },
    {
      label: 'Sleep',
      icon: 'moon',
      accent: 'indigo',
      value: sleepMin === null ? null : formatDuration(sleepMin),
    },
    {
      label: 'Steps',
      icon: 'footsteps',
      accent: 'amber',
      value: steps > 0 ? formatNumber(steps) : null,
    },
  ] as const;
  return (
    <Columns minColumnWidth={90}>
      {tiles.map(({ label, icon, accent, value }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value ?? 'not recorded'}`}
        >
          <Row gap="xs">
            <Icon name={icon} size={15} color={accent} />
            <Text variant="small" color={accent}>
              {label}
            </Text>
          </Row>
          <Text variant="heading">{value ?? '–'}</Text>
        </Card>
      ))}
    </Columns>
  );
}
