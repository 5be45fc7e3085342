import { type ReactElement, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { type ColorName, radii } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type Props = { width?: DimensionValue; height: number; radius?: number; color?: ColorName };

const SHIMMER_DURATION_MS = 700;

/** A shimmering shape that stands where content is loading. */
export function Skeleton({
  width = '100%',
  height,
  radius = radii.card,
  color = 'border',
}: Props): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const shimmer = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: SHIMMER_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors[color] }, shimmer]}
    />
  );
}
