import type { ReactElement } from 'react';

import { Text } from '@/components/text';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { radii, sizes } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';
import { formatDate } from '@/utils/date-formats';

const LABEL_COLORS = { filled: 'onPrimary', tinted: 'primary', outlined: 'textMuted' } as const;
const DIAMETER = 36;

type Props = TouchableProps & { date: string; variant: keyof typeof LABEL_COLORS };

/** A checkbox with the initial of the weekday of `date`. It is checked when filled. */
export function WeekdayButton({ date, variant, ...props }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={variant === 'filled'}
      aria-label={formatDate(date, 'weekday')}
      hitSlop={(sizes.touchTarget - DIAMETER) / 2}
      style={[styles.button, styles[variant]]}
      {...props}
    >
      <Text variant="smallStrong" color={LABEL_COLORS[variant]} maxFontSizeMultiplier={1.5}>
        {formatDate(date, 'weekdayInitial')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // A day that is still to come cannot be ticked, but it shows the plan, so it is not dimmed.
  button: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    opacity: 1,
  },
  filled: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.primaryTint },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
}));
