import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Touchable } from '@/components/touchable';
import { radii, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

type Props = ViewProps & {
  variant?: 'regular' | 'main' | 'tinted' | 'filled';
  onPress?: () => void;
};

export function Card({ variant = 'regular', onPress, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  regular: { backgroundColor: colors.card },
  main: { backgroundColor: colors.card, padding: 18, borderRadius: radii.mainCard },
  tinted: { backgroundColor: colors.primaryTint },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
