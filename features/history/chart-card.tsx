import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Figure } from '@/components/figure';
import { listChartBars } from '@/features/history/chart-bars';
import { PeriodChart } from '@/features/history/period-chart';
import { useWindowSize } from '@/hooks/use-window-size';
import { getPeriodKey } from '@/store/journal';
import type { Summary } from '@/types/api';
import { formatCount, formatNumber, sumBy } from '@/utils/numbers';

type Props = { summary: Summary; today: string; hideCalories: boolean };

export function ChartCard({ summary, today, hideCalories }: Props): ReactElement {
  const isDay = summary.period === 'day';
  const bars = listChartBars(summary, hideCalories);
  const entryCount = sumBy(summary.days, (day) => day.entryCount);
  const { isNarrow } = useWindowSize();
  const loggedDays = formatCount(summary.loggedDayCount, 'day');
  const badge = !isDay && <Badge label={isNarrow ? loggedDays : `${loggedDays} logged`} />;
  return (
    <Card variant="main" style={styles.card}>
      {hideCalories ? (
        <Figure
          value={formatNumber(entryCount)}
          unit={entryCount === 1 ? 'entry' : 'entries'}
          badge={badge}
        />
      ) : (
        <Figure
          value={formatNumber(summary.averages.kcal)}
          unit={isDay ? 'kcal' : 'kcal a day'}
          badge={badge}
        />
      )}
      {bars.length > 0 && (
        <PeriodChart
          key={getPeriodKey(summary)}
          bars={bars}
          today={today}
          average={isDay || hideCalories ? 0 : summary.averages.kcal}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 14 } });
