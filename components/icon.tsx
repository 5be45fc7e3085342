import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type ForegroundColor, useForegroundColor } from '@/hooks/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ForegroundColor };

/** Decorative: the surrounding control carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useForegroundColor(color)} />;
}
