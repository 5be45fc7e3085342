import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/row';
import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';
import { formatHour, formatTime } from '@/utils/date-formats';
import { convertMinutesToTime, convertTimeToMinutes, MINUTES_PER_DAY } from '@/utils/times';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = [0, 15, 30, 45];

type GridProps = {
  label: string;
  values: number[];
  selectedValue: number;
  formatValue: (value: number) => string;
  onSelect: (value: number) => void;
};

function ValueGrid({
  label,
  values,
  selectedValue,
  formatValue,
  onSelect,
}: GridProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => onSelect(value)}
          style={[styles.cell, value === selectedValue && styles.selected]}
        >
          <Text
            variant="small"
            color={value === selectedValue ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={1.15}
            centered
          >
            {formatValue(value)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

type Props = { time: string; onChange: (time: string) => void };

/** Picks an `HH:MM` time: one tap for the hour, one for the quarter, a stepper for the minute. */
export function TimePicker({ time, onChange }: Props): ReactElement {
  const styles = useStyles();
  const minuteOfDay = convertTimeToMinutes(time);
  const hour = Math.floor(minuteOfDay / 60);
  const minute = minuteOfDay % 60;
  const selectMinuteOfDay = (value: number): void => onChange(convertMinutesToTime(value));
  return (
    <View style={styles.picker}>
      <Row justify="center">
        <Stepper
          label="time by one minute"
          value={minuteOfDay}
          minimum={0}
          maximum={MINUTES_PER_DAY - 1}
          step={1}
          formatValue={(value) => formatTime(convertMinutesToTime(value))}
          onChange={selectMinuteOfDay}
        />
      </Row>
      <ValueGrid
        label="Hour"
        values={HOURS}
        selectedValue={hour}
        formatValue={formatHour}
        onSelect={(value) => selectMinuteOfDay(value * 60 + minute)}
      />
      <ValueGrid
        label="Minute"
        values={MINUTES}
        selectedValue={minute}
        formatValue={(value) => `:${String(value).padStart(2, '0')}`}
        onSelect={(value) => selectMinuteOfDay(hour * 60 + value)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  picker: { gap: spacing.sm },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  cell: {
    flexBasis: '16%',
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  selected: { backgroundColor: colors.primary },
}));
