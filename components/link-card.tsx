import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';

const COLORS = {
  regular: { title: 'text', detail: 'textMuted' },
  tinted: { title: 'primary', detail: 'textMuted' },
  filled: { title: 'onPrimary', detail: 'onPrimary' },
} as const;

type Props = {
  leading: ReactNode;
  title: string;
  description: string;
  variant?: keyof typeof COLORS;
  onPress: () => void;
};

/** A card that opens another screen. */
export function LinkCard({
  leading,
  title,
  description,
  variant = 'regular',
  onPress,
}: Props): ReactElement {
  const colors = COLORS[variant];
  return (
    <Card variant={variant} onPress={onPress} style={styles.card}>
      {leading}
      <View style={styles.texts}>
        <Text variant="strong" color={colors.title}>
          {title}
        </Text>
        <Text variant="small" color={colors.detail}>
          {description}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color={colors.detail} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
