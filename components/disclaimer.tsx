import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Text } from '@/components/text';

export function Disclaimer(): ReactElement {
  return (
    <Row>
      <Icon name="information-circle-outline" size={18} color="textMuted" />
      <Text variant="small" color="textMuted" style={styles.text}>
        Estimates are approximate and are not professional advice.
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
