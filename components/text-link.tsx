import type { ReactElement } from 'react';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { COMPACT_FONT_SCALE, sizes, typography } from '@/constants/theme';

export type TextLinkProps = { label: string; accessibilityLabel?: string; onPress: () => void };

const HIT_SLOP = (sizes.touchTarget - typography.label.lineHeight) / 2;

export function TextLink({
  label,
  accessibilityLabel = label,
  onPress,
}: TextLinkProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} hitSlop={HIT_SLOP} onPress={onPress}>
      <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE} color="primary">
        {label}
      </Text>
    </Touchable>
  );
}
