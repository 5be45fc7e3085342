import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** Fades scrolling content out just above the bar that contains this component. */
export function EdgeFade(): ReactElement {
  const { background } = useTheme().colors;
  return <LinearGradient colors={[`${background}00`, background]} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -spacing.md,
    left: 0,
    right: 0,
    height: spacing.md,
    pointerEvents: 'none',
  },
});
