import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { lightTheme } from '@/constants/theme';

type Props = { size?: number };

const LEAF_PATH =
  'M77 25C78 55 66 73 45 73C41.5 73 38.5 72.4 36 71.3C41 60 49 51 59 44C47 48 38 56.5 32 67.5L27 78C25.5 81 21 79 22.5 76L27.5 65.5C25.5 62.5 24.5 59 25 55C27 36 47 27 77 25Z';

/** Dayleaf's mark: the sun rising behind a leaf. assets/icon.svg is the same drawing. */
export function Logo({ size = 44 }: Props): ReactElement {
  // The mark keeps the app icon's colours in both themes.
  const { colors, accents } = lightTheme;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={32} fill={colors.primary} />
        <Circle cx={36} cy={36} r={13} fill={accents.amber.fill} />
        <Path d={LEAF_PATH} stroke={colors.primary} strokeWidth={6} />
        <Path d={LEAF_PATH} fill={colors.onPrimary} />
      </Svg>
    </View>
  );
}
