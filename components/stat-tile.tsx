import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import type { IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Text } from '@/components/text';
import type { AccentName } from '@/constants/theme';

type Props = {
  icon: IconName;
  accent: AccentName;
  value: string;
  label: string;
  onPress?: () => void;
};

// A longer value, such as "Wednesday", does not fit half of a narrow screen as a heading.
const MAX_HEADING_LENGTH = 7;

export function StatTile({ icon, accent, value, label, onPress }: Props): ReactElement {
  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={styles.tile}
    >
      <IconTile icon={icon} accent={accent} />
      <View style={styles.texts}>
        <Text variant={value.length > MAX_HEADING_LENGTH ? 'label' : 'heading'}>{value}</Text>
        <Text variant="small" color="textMuted">
          {label}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingRight: 6 },
  texts: { flex: 1 },
});
