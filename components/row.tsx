import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

type Props = ViewProps & {
  gap?: keyof typeof spacing;
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
};

export function Row({ gap = 'sm', justify, wrap, style, ...props }: Props): ReactElement {
  return (
    <View
      style={[
        styles.row,
        wrap && styles.wrap,
        { gap: spacing[gap], justifyContent: justify },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
