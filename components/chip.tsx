import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { COMPACT_FONT_SCALE, radii, sizes } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

const LABEL_COLORS = { outlined: 'text', tinted: 'primary', filled: 'onPrimary' } as const;
const COMPACT_HEIGHT = 30;

type Props = TouchableProps & {
  label: string;
  detail?: string;
  icon?: IconName;
  variant?: keyof typeof LABEL_COLORS;
  /** Draws a smaller chip with the same touch target. */
  compact?: boolean;
};

export function Chip({
  label,
  detail,
  icon,
  variant = 'outlined',
  compact,
  style,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      hitSlop={compact ? (sizes.touchTarget - COMPACT_HEIGHT) / 2 : 0}
      style={[styles.chip, styles[variant], compact && styles.compact, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text
        variant={compact ? 'smallStrong' : 'label'}
        color={color}
        style={styles.label}
        maxFontSizeMultiplier={compact ? COMPACT_FONT_SCALE : 2}
      >
        {label}
      </Text>
      {detail !== undefined && (
        <Text
          variant="label"
          color={variant === 'outlined' ? 'textMuted' : color}
          style={styles.detail}
        >
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  outlined: { backgroundColor: colors.card, borderColor: colors.border },
  tinted: { backgroundColor: colors.primaryTint, borderColor: colors.primaryTint },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
  compact: { minHeight: COMPACT_HEIGHT, paddingHorizontal: 11 },
  label: { flexShrink: 1 },
  detail: { flexShrink: 0 },
}));
