import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { AccentName } from '@/constants/theme';

export type ListRowProps = {
  title: string;
  description?: string;
  icon?: IconName;
  accent?: AccentName;
  iconSize?: number;
  value?: string;
  accessory?: ReactNode;
  /** Makes the row a button, with a chevron unless it has an `accessory`. */
  onPress?: () => void;
};

export function ListRow({
  title,
  description,
  icon,
  accent = 'green',
  iconSize = 34,
  value,
  accessory,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && <IconTile icon={icon} accent={accent} size={iconSize} />}
      <View style={styles.texts}>
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
          {value !== undefined && <Text color="textMuted">{value}</Text>}
        </Row>
        {description !== undefined && (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {accessory ?? (onPress && <Icon name="chevron-forward" size={18} color="textMuted" />)}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: 10 },
  texts: { flex: 1 },
  title: { flexShrink: 1 },
});
