import type { Summary } from '@/types/api';
import { formatDate, formatHour, formatTime } from '@/utils/date-formats';
import { formatCount, formatNumber, sumBy } from '@/utils/numbers';
import { convertMinutesToTime } from '@/utils/times';

export type ChartBar = {
  date: string;
  value: number;
  /** Empty for a bar without a label below it. */
  label: string;
  /** The bar's text alternative. */
  description: string;
  isHighlighted: boolean;
};

const HOURS_PER_BAR = 3;
const DAYS_PER_MONTH_LABEL = 7;

function listHourBars({ startDate, kcalByHour }: Summary): ChartBar[] {
  const startHours = kcalByHour.map((_, hour) => hour).filter((hour) => hour % HOURS_PER_BAR === 0);
  const sumKcal = (hour: number): number =>
    sumBy(kcalByHour.slice(hour, hour + HOURS_PER_BAR), (kcal) => kcal);
  const highestKcal = Math.max(...startHours.map(sumKcal));
  return startHours.map((hour) => ({
    date: startDate,
    value: sumKcal(hour),
    label: hour % (2 * HOURS_PER_BAR) === 0 ? formatHour(hour) : '',
    description: `${HOURS_PER_BAR} hours from ${formatTime(convertMinutesToTime(hour * 60))}: ${formatNumber(sumKcal(hour))} kcal`,
    isHighlighted: sumKcal(hour) === highestKcal,
  }));
}

/** Kcal by day, or by time of day for one day. With calories hidden, entries by day. */
export function listChartBars(summary: Summary, hideCalories: boolean): ChartBar[] {
  if (summary.period === 'day') return hideCalories ? [] : listHourBars(summary);
  return summary.days.map(({ date, kcal, entryCount }, index) => {
    const amount =
      hideCalories || entryCount === 0
        ? formatCount(entryCount, 'entry', 'entries')
        : `${formatNumber(kcal)} kcal`;
    const monthLabel = index % DAYS_PER_MONTH_LABEL === 0 ? formatDate(date, 'day') : '';
    return {
      date,
      value: hideCalories ? entryCount : kcal,
      label: summary.period === 'week' ? formatDate(date, 'weekdayInitial') : monthLabel,
      description: `${formatDate(date, 'weekdayDayMonth')}: ${amount}`,
      isHighlighted: date === summary.bestDay,
    };
  });
}
