import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { type TextVariant, typography } from '@/constants/theme';
import { type ForegroundColor, useForegroundColor } from '@/hooks/use-theme';

type Props = TextProps & { variant?: TextVariant; color?: ForegroundColor; centered?: boolean };

// Large variants scale less than body text, so that a figure or a title word stays on one line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figure: 1.4,
  display: 1.3,
  title: 1.3,
  heading: 1.6,
};

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...props
}: Props): ReactElement {
  const textColor = useForegroundColor(color);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[typography[variant], { color: textColor }, centered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
