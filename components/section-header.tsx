import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing } from '@/constants/theme';

type Props = {
  title: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
};

export function SectionHeader({ title, action }: Props): ReactElement {
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel ?? action.label}
          hitSlop={13}
          onPress={action.onPress}
        >
          <Text variant="label" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { marginTop: spacing.xs }, title: { flex: 1 } });
