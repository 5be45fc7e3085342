import type { ReactElement } from 'react';

import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Figure } from '@/components/figure';
import { NutritionCard } from '@/components/nutrition-card';
import { useJournal } from '@/hooks/use-journal';
import type { Entry } from '@/types/api';
import { formatDuration } from '@/utils/date-formats';
import { formatNumber, sumBy } from '@/utils/numbers';
import { sumNutrition } from '@/utils/nutrition';

export function DayTotalsCard({ entries }: { entries: Entry[] }): ReactElement {
  const hideCalories = useJournal(({ account }) => account.hideCalories);
  const meals = entries.filter(({ kind, confirmed }) => kind === 'food' && confirmed);
  const activities = entries.filter(({ kind }) => kind === 'activity');

  if (hideCalories) {
    const activeMin = sumBy(activities, ({ durationMin }) => durationMin ?? 0);
    return (
      <Card role="group" aria-label="Day totals" variant="main">
        <Figure
          value={formatNumber(entries.length)}
          unit={entries.length === 1 ? 'entry' : 'entries'}
          badge={
            activeMin > 0 && (
              <Badge icon="walk" accent="coral" label={`${formatDuration(activeMin)} moving`} />
            )
          }
        />
      </Card>
    );
  }

  const kcalBurned = sumBy(activities, (entry) => entry.kcalBurned ?? 0);
  return (
    <NutritionCard
      label="Day totals"
      nutrition={sumNutrition(meals)}
      badge={
        kcalBurned > 0 && (
          <Badge icon="flame" accent="coral" label={`${formatNumber(kcalBurned)} burned`} />
        )
      }
    />
  );
}
