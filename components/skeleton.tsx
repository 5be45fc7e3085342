import { type ReactElement, useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { type ColorName, radii } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type Props = { width?: DimensionValue; height: number; count?: number; color?: ColorName };

const SHIMMER_DURATION_MS = 700;

/** A row of `count` shimmering shapes that stand where content is loading. */
export function Skeleton({
  width = '100%',
  height,
  count = 1,
  color = 'border',
}: Props): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const shimmer = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const shape = { width, height, borderRadius: radii.card, backgroundColor: colors[color] };

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: SHIMMER_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={[styles.row, shimmer]}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={shape} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 6 } });
