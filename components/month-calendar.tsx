import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';
import { formatDate } from '@/utils/date-formats';
import { getPeriodStart, listPeriodDates } from '@/utils/dates';

type Props = {
  /** Any date of the month to show. */
  month: string;
  /** Later dates are disabled. */
  today: string;
  selectedDate?: string;
  /** Dates that have entries; each gets a dot. */
  loggedDates?: ReadonlySet<string>;
  onSelect: (date: string) => void;
};

export function MonthCalendar({
  month,
  today,
  selectedDate,
  loggedDates,
  onSelect,
}: Props): ReactElement {
  const styles = useStyles();
  const monthDates = listPeriodDates('month', month);
  const weekStarts = [...new Set(monthDates.map((date) => getPeriodStart('week', date)))];

  function renderDay(date: string): ReactElement {
    if (!monthDates.includes(date)) return <View key={date} style={styles.cell} />;
    const isSelected = date === selectedDate;
    const isLogged = loggedDates?.has(date);
    return (
      <Touchable
        key={date}
        aria-label={[
          formatDate(date, 'weekdayDayMonth'),
          isLogged && 'logged',
          isSelected && 'selected',
        ]
          .filter(Boolean)
          .join(', ')}
        disabled={date > today}
        onPress={() => onSelect(date)}
        style={[
          styles.cell,
          styles.day,
          date === today && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.5}>
          {formatDate(date, 'day')}
        </Text>
        {isLogged && <View style={styles.dot} />}
      </Touchable>
    );
  }

  return (
    <View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {listPeriodDates('week', month).map((date) => (
          <Text key={date} variant="eyebrow" color="textMuted" centered style={styles.cell}>
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {weekStarts.map((weekStart) => (
        <View key={weekStart} style={styles.week}>
          {listPeriodDates('week', weekStart).map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, accents }) => ({
  week: { flexDirection: 'row' },
  weekdays: { paddingVertical: spacing.sm },
  cell: { flex: 1 },
  day: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    bottom: 5,
    width: 5,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: accents.green.fill,
  },
}));
