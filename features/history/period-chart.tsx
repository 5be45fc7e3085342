import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Text } from '@/components/text';
import { MOTION_DURATION_MS, spacing } from '@/constants/theme';
import type { ChartBar } from '@/features/history/chart-bars';
import { useOpenDay } from '@/hooks/use-open-day';
import { useTheme } from '@/hooks/use-theme';

type Props = {
  bars: ChartBar[];
  today: string;
  /** Drawn as a dashed line unless it is 0. */
  average: number;
};

const BAR_HEIGHT = 112;
// The library leaves this much room above the tallest bar.
const PLOT_HEIGHT = BAR_HEIGHT + 10;
const BAR_SHARE_OF_COLUMN = 0.7;
const EMPTY_BAR_SHARE = 0.045;

export function PeriodChart({ bars, today, average }: Props): ReactElement {
  const { colors } = useTheme();
  const openDay = useOpenDay();
  const [width, setWidth] = useState(0);
  const growth = useSharedValue(0.3);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: growth.get() }] }));
  const barWidth = (width / bars.length) * BAR_SHARE_OF_COLUMN;
  const gap = width / bars.length - barWidth;
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  const data = bars.map(({ value, isHighlighted }) => {
    const color = isHighlighted ? colors.primary : colors.primarySoft;
    return {
      value: Math.max(value, maxValue * EMPTY_BAR_SHARE),
      frontColor: value === 0 ? colors.border : color,
    };
  });

  useEffect(() => growth.set(withTiming(1, { duration: MOTION_DURATION_MS })), [growth]);

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Animated.View
        aria-hidden
        style={[styles.plot, { left: gap / 2, right: gap / 2 }, growthStyle]}
      >
        {width > 0 && (
          <BarChart
            data={data}
            width={width}
            height={BAR_HEIGHT}
            maxValue={maxValue}
            barWidth={barWidth}
            barBorderRadius={Math.min(10, barWidth / 2)}
            spacing={gap}
            initialSpacing={0}
            endSpacing={0}
            hideRules
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            disableScroll
            disablePress
            showReferenceLine1={average > 0}
            referenceLine1Position={average}
            referenceLine1Config={{ color: colors.borderStrong, dashWidth: 3, dashGap: 4, width }}
          />
        )}
      </Animated.View>
      {/* The library's bars have no accessibility labels, and a short one is too small to tap. */}
      <View style={styles.columns}>
        {bars.map(({ date, label, description }, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={description}
            disabled={date > today}
            onPress={() => openDay(date)}
            style={({ pressed }) => [
              styles.column,
              pressed && { backgroundColor: colors.card, opacity: 0.4 },
            ]}
          >
            <Text
              variant="small"
              color="textMuted"
              maxFontSizeMultiplier={1.2}
              centered
              style={styles.label}
            >
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    position: 'absolute',

    height: PLOT_HEIGHT,
    overflow: 'hidden',
    transformOrigin: 'bottom',
  },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', paddingTop: PLOT_HEIGHT + spacing.xs },
  label: { width: 52, pointerEvents: 'none' },
});
