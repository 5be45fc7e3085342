import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { COMPACT_FONT_SCALE, radii, sizes, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

export type Segment<Value> = { value: Value; label: string; accessibilityLabel?: string };

type Props<Value> = {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-label={segment.accessibilityLabel ?? segment.label}
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isSelected ? 'primary' : 'textMuted'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              centered
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows, isDark }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card - spacing.xs,
  },
  selected: {
    backgroundColor: isDark ? colors.background : colors.card,
    boxShadow: shadows.raised,
  },
}));
