import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { createStylesHook, useForegroundColor } from '@/hooks/use-theme';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'danger',
  text: 'primary',
  mutedText: 'textMuted',
  dangerText: 'danger',
} as const;

type Props = TouchableProps & {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isLoading?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  onPress,
  style,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  const spinnerColor = useForegroundColor(color);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={spinnerColor} />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <Text
        variant="button"
        maxFontSizeMultiplier={1.5}
        color={color}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  primary: { minHeight: sizes.button, backgroundColor: colors.primary },
  secondary: { minHeight: sizes.button, backgroundColor: colors.primaryTint },
  danger: { minHeight: sizes.button, backgroundColor: colors.dangerTint },
  text: {},
  mutedText: {},
  dangerText: {},
  label: { flexShrink: 1 },
}));
