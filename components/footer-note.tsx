import type { PropsWithChildren, ReactElement } from 'react';

import { Text } from '@/components/text';
import { COMPACT_FONT_SCALE } from '@/constants/theme';

/** The line below a screen's main button. */
export function FooterNote({ children }: PropsWithChildren): ReactElement {
  return (
    <Text variant="small" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE} centered>
      {children}
    </Text>
  );
}
