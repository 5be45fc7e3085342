import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { type AccentName, radii, sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type Props = { icon: IconName; accent: AccentName; size?: number; style?: StyleProp<ViewStyle> };

export function IconTile({ icon, accent, size = sizes.touchTarget, style }: Props): ReactElement {
  const { accents } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: (radii.tile * size) / sizes.touchTarget,
  };
  return (
    <View style={[styles.tile, shape, { backgroundColor: accents[accent].tint }, style]}>
      <Icon name={icon} size={size / 2} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
