import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/constants/theme';

export type TouchableProps = Omit<PressableProps, 'style' | 'children'> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;

/** The base of every control: a button that shrinks slightly while pressed. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: MOTION_DURATION_MS / 2 }))}
      onPressOut={() => scale.set(withTiming(1, { duration: MOTION_DURATION_MS }))}
      style={[disabled && styles.disabled, style, scaleStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.45 } });
