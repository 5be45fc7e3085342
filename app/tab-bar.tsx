import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { COMPACT_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';
import { playLightHaptic } from '@/services/device/haptics';

const TAB_ICONS = { Today: 'leaf', History: 'stats-chart', Chat: 'chatbubble-ellipses' } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const isActive = index === state.index;
        const icon = TAB_ICONS[route.name as keyof typeof TAB_ICONS];
        const color = isActive ? 'primary' : 'textMuted';

        function selectTab(): void {
          playLightHaptic();
          // A second tap drops the parameters, which returns Today from a past date.
          navigation.navigate(route.name, isActive ? {} : route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isActive}
            onPress={selectTab}
            style={[styles.tab, isActive && styles.activeTab]}
          >
            <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
            <Text
              variant={isActive ? 'smallStrong' : 'small'}
              color={color}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', paddingVertical: 5, borderRadius: radii.button },
  activeTab: { backgroundColor: colors.primaryTint },
}));
