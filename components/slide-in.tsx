import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS, spacing } from '@/constants/theme';

type Props = PropsWithChildren<{ isNew?: boolean }>;

const SLIDE = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** Slides new content up into position. It is fully visible from the first frame. */
export function SlideIn({ isNew = true, children }: Props): ReactElement {
  const offset = useSharedValue(isNew ? spacing.gutter : 0);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    // A list recycles its rows, so new content can arrive in a mounted component.
    if (isNew)
      offset.set(withSequence(withTiming(spacing.gutter, { duration: 0 }), withTiming(0, SLIDE)));
  }, [offset, isNew]);

  return <Animated.View style={position}>{children}</Animated.View>;
}
