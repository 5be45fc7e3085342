import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS, spacing } from '@/constants/theme';

/** Slides its children up into position on mount. They are fully visible from the first frame. */
export function SlideIn({ children }: PropsWithChildren): ReactElement {
  const offset = useSharedValue<number>(spacing.gutter);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [offset]);

  return <Animated.View style={position}>{children}</Animated.View>;
}
