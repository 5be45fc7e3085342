import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow, type ListRowProps } from '@/components/list-row';
import { Touchable } from '@/components/touchable';
import { MOTION_DURATION_MS, radii } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

type Props = Omit<ListRowProps, 'value' | 'accessory' | 'onPress'> & {
  isOn: boolean;
  disabled?: boolean;
  onChange: (isOn: boolean) => void;
};

const THUMB_TRAVEL = 20;

/** A list row that is a switch as a whole, so that its label is part of the touch target. */
export function SwitchRow({ isOn, disabled, onChange, ...rowProps }: Props): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.description}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...rowProps}
        accessory={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, shadows, isDark }) => ({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: isDark ? colors.textMuted : colors.card,
    boxShadow: shadows.raised,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
