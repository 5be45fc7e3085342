import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Logo } from '@/components/logo';
import { MacroLegend } from '@/components/macro-legend';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { EntrySummary } from '@/features/entries/entry-summary';
import { useWindowSize } from '@/hooks/use-window-size';

const EXAMPLE_NUTRITION = { kcal: 224, proteinG: 16, carbsG: 16, fatG: 11 };

export function WelcomeHero(): ReactElement {
  // On a short screen the example would push the form out of view.
  const hasRoom = !useWindowSize().isShort;
  return (
    <View style={hasRoom ? styles.hero : styles.compactHero}>
      <Row gap="md">
        <Logo />
        <Text variant="heading">Dayleaf</Text>
      </Row>
      <Text role="heading" variant={hasRoom ? 'display' : 'title'}>
        Your day, in{'\n'}
        <Text variant={hasRoom ? 'display' : 'title'} color="primary">
          your own words.
        </Text>
      </Text>
      {hasRoom && (
        <Card aria-hidden style={styles.example}>
          <EntrySummary
            leading={<IconTile icon="sunny" accent="amber" />}
            time="08:10"
            title="two eggs and toast"
            badge={<Badge label={`${EXAMPLE_NUTRITION.kcal} kcal`} />}
          >
            <MacroLegend nutrition={EXAMPLE_NUTRITION} compact />
          </EntrySummary>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  compactHero: { gap: spacing.md },
  example: { marginHorizontal: spacing.sm, transform: [{ rotate: '-2deg' }] },
});
