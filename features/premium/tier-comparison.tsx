import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useAccount } from '@/hooks/use-journal';
import type { Counter } from '@/types/api';
import { COUNTER_LABELS } from '@/utils/credits';

const COUNTERS = Object.keys(COUNTER_LABELS) as Counter[];
const PREMIUM_ONLY_FEATURES = ['Readings without ads', 'Export your data'];

export function TierComparison(): ReactElement {
  const { free, premium } = useAccount().tierLimits;
  return (
    <Card style={styles.table}>
      <Row aria-hidden>
        <Text variant="eyebrow" color="textMuted" allowFontScaling={false} style={styles.name}>
          Each day
        </Text>
        <Text variant="eyebrow" color="textMuted" allowFontScaling={false}>
          Free
        </Text>
        <View style={styles.premium}>
          <Text variant="eyebrow" color="primary" allowFontScaling={false}>
            Premium
          </Text>
        </View>
      </Row>
      {COUNTERS.map((counter) => (
        <Row
          key={counter}
          accessible
          role="group"
          aria-label={`${COUNTER_LABELS[counter]} each day: ${free[counter]} free, ${premium[counter]} with Premium`}
        >
          <Text style={styles.name}>{COUNTER_LABELS[counter]}</Text>
          <Text color="textMuted">{free[counter]}</Text>
          <View style={styles.premium}>
            <Text variant="button" color="primary">
              {premium[counter]}
            </Text>
          </View>
        </Row>
      ))}
      {PREMIUM_ONLY_FEATURES.map((feature) => (
        <Row key={feature} accessible role="group" aria-label={`${feature}: Premium only`}>
          <Text style={styles.name}>{feature}</Text>
          <Text color="textMuted">–</Text>
          <View style={styles.premium}>
            <Icon name="checkmark-circle" color="primary" />
          </View>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 8, padding: 16 },
  name: { flex: 1 },
  premium: { width: 72, alignItems: 'flex-end' },
});
