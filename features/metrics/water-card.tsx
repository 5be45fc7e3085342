import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { IconTile } from '@/components/icon-tile';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { sizes, spacing } from '@/constants/theme';
import { useAccount, useJournal } from '@/hooks/use-journal';
import { useSession } from '@/hooks/use-session';
import { playLightHaptic } from '@/services/device/haptics';
import { getDay } from '@/store/journal';
import { formatMeasure } from '@/utils/units';

const MAX_DROP_COUNT = 20;

export function WaterCard({ date }: { date: string }): ReactElement {
  const { sync } = useSession();
  const { units, waterTapMl } = useAccount();
  const waterMl = useJournal((journal) => getDay(journal, date).metrics.waterMl);
  const isLoaded = useJournal((journal) => getDay(journal, date).isLoaded);
  const tapSize = formatMeasure(waterTapMl, 'volume', units);
  const amount = formatMeasure(waterMl, 'volume', units);
  // Until the day is loaded, only what this phone added is known.
  const addedAmount = waterMl === 0 ? '–' : `+${amount}`;
  const dropCount = Math.min(MAX_DROP_COUNT, Math.ceil(waterMl / waterTapMl));

  function addWater(deltaMl: number): void {
    sync.enqueue({ type: 'addWater', date, deltaMl });
    playLightHaptic();
  }

  return (
    <Card role="group" aria-label="Water">
      <Row style={styles.row}>
        <IconTile icon="water" accent="blue" />
        <View style={styles.texts}>
          <Text accessibilityLiveRegion="polite" variant="heading">
            {isLoaded ? amount : addedAmount}
          </Text>
          <Text variant="small" color="textMuted">
            Water · {tapSize} a tap
          </Text>
        </View>
        <Row>
          <IconButton
            icon="remove"
            label={`Remove ${tapSize} of water`}
            variant="blueTinted"
            disabled={waterMl === 0}
            onPress={() => addWater(-waterTapMl)}
          />
          <IconButton
            icon="add"
            label={`Add ${tapSize} of water`}
            variant="blue"
            onPress={() => addWater(waterTapMl)}
          />
        </Row>
      </Row>
      {dropCount > 0 && (
        <Row gap="xs" wrap style={styles.drops}>
          {Array.from({ length: dropCount }, (_, index) => (
            <Icon key={index} name="water" size={19} color="blue" />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10 },
  texts: { flex: 1 },
  drops: { marginTop: spacing.sm, marginLeft: sizes.touchTarget + spacing.sm },
});
