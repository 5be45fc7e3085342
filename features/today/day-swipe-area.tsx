import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '@/constants/theme';

type Props = PropsWithChildren<{ onMove: (dayCount: number) => void }>;

const SWIPE_DISTANCE = 70;
const DRAG_RESISTANCE = 0.3;

/** A swipe to the right moves to the previous day, and one to the left to the next. */
export function DaySwipeArea({ onMove, children }: Props): ReactElement {
  const offset = useSharedValue(0);
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const swipe = Gesture.Pan()
    .activeOffsetX([-24, 24])
    .failOffsetY([-14, 14])
    .onUpdate((event) => offset.set(event.translationX * DRAG_RESISTANCE))
    .onEnd((event) => {
      offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      if (Math.abs(event.translationX) > SWIPE_DISTANCE)
        scheduleOnRN(onMove, -Math.sign(event.translationX));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={[styles.area, position]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
