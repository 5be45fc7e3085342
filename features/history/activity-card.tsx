import type { ReactElement } from 'react';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { sizes } from '@/constants/theme';
import type { Summary } from '@/types/api';
import { formatCount, formatNumber, sumBy } from '@/utils/numbers';

type Props = { summary: Summary; hideCalories: boolean };

export function ActivityCard({ summary, hideCalories }: Props): ReactElement {
  const kcalBurned = sumBy(summary.days, (day) => day.kcalBurned);
  return (
    <ListGroup>
      <ListRow
        icon="flame"
        accent="coral"
        iconSize={sizes.touchTarget}
        title={formatCount(summary.workoutCount, 'workout')}
        description={
          hideCalories || kcalBurned === 0
            ? undefined
            : `Roughly ${formatNumber(kcalBurned)} kcal burned in all`
        }
      />
    </ListGroup>
  );
}
