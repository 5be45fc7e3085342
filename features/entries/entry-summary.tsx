import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { formatTime } from '@/utils/date-formats';

type Props = PropsWithChildren<{
  leading: ReactNode;
  time: string;
  title: string;
  badge?: ReactNode;
}>;

/** The layout of an entry's card. `children` are the details below its title. */
export function EntrySummary({ leading, time, title, badge, children }: Props): ReactElement {
  return (
    <Row gap="md" style={styles.summary}>
      {leading}
      <View style={styles.texts}>
        <Row justify="space-between" gap="xs" wrap style={styles.header}>
          <Text variant="small" color="textMuted">
            {formatTime(time)}
          </Text>
          {badge}
        </Row>
        <Text variant="strong" numberOfLines={4}>
          {title}
        </Text>
        {children}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start' },
  texts: { flex: 1, gap: 1 },
  header: { minHeight: 26, alignContent: 'center', marginVertical: -2 },
});
