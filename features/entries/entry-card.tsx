import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { IconTile } from '@/components/icon-tile';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { sizes, spacing } from '@/constants/theme';
import { EntryCardDetails } from '@/features/entries/entry-card-details';
import {
  type EntryState,
  getEntryBadge,
  getEntryIcon,
  getEntryState,
  getEntryTitle,
} from '@/features/entries/entry-presentation';
import { EntrySummary } from '@/features/entries/entry-summary';
import { useJournal } from '@/hooks/use-journal';
import { useSession } from '@/hooks/use-session';
import type { JournalEntry } from '@/store/journal';

const STATE_NOTES: Partial<Record<EntryState, string>> = {
  failed: 'No estimate yet',
  unconfirmed: 'Waiting for your review',
  unestimated: 'Saved without an estimate',
};

export const EntryCard = memo(function EntryCard({ entry }: { entry: JournalEntry }): ReactElement {
  const { sync } = useSession();
  const hideCalories = useJournal(({ account }) => account.hideCalories);
  const state = getEntryState(entry);
  const badge = getEntryBadge(entry, hideCalories);
  const note = STATE_NOTES[state];
  return (
    <Card testID="entry-card">
      <EntrySummary
        leading={<IconTile {...getEntryIcon(entry)} />}
        time={entry.time}
        title={getEntryTitle(entry)}
        badge={badge && <Badge {...badge} />}
      >
        <EntryCardDetails entry={entry} />
      </EntrySummary>
      {note && (
        <Row justify="space-between" gap="xs" wrap style={styles.footer}>
          <Text variant="small" color="textMuted">
            {note}
          </Text>
          {state === 'failed' && (
            <Chip
              label="Retry"
              variant="tinted"
              compact
              onPress={() => sync.enqueue({ type: 'estimateEntry', entryId: entry.id })}
            />
          )}
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ footer: { marginLeft: sizes.touchTarget + spacing.md } });
