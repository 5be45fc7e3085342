import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/row';
import { Text } from '@/components/text';

type Props = { value: string; unit: string; badge?: ReactNode };

/** The one very large number of a card. */
export function Figure({ value, unit, badge }: Props): ReactElement {
  return (
    <Row justify="space-between" wrap>
      <Row accessible wrap style={styles.figure}>
        <Text variant="figure">{value}</Text>
        <Text color="textMuted"> {unit}</Text>
      </Row>
      {badge}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexShrink: 1, alignItems: 'baseline', gap: 0 } });
