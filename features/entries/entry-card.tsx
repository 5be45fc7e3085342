import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { IconTile } from '@/components/icon-tile';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { sizes, spacing } from '@/constants/theme';
import { EntryCardDetails } from '@/features/entries/entry-card-details';
import {
  type EntryState,
  getEntryBadge,
  getEntryIcon,
  getEntryState,
  getEntryTitle,
  hasNumbers,
} from '@/features/entries/entry-presentation';
import { EntrySummary } from '@/features/entries/entry-summary';
import { EntryPhoto } from '@/features/photos/entry-photo';
import { useJournal } from '@/hooks/use-journal';
import { useSession } from '@/hooks/use-session';
import type { JournalEntry } from '@/store/journal';

const PROMPTS: Partial<Record<EntryState, { note: string; editLabel: string }>> = {
  failed: { note: 'No estimate yet', editLabel: 'Edit' },
  unconfirmed: { note: 'Waiting for your review', editLabel: 'Review' },
  unestimated: { note: 'Saved without an estimate', editLabel: 'Add numbers' },
};

export function EntryCard({ entry }: { entry: JournalEntry }): ReactElement {
  const navigation = useNavigation();
  const { sync } = useSession();
  const hideCalories = useJournal(({ account }) => account.hideCalories);
  const state = getEntryState(entry);
  const badge = getEntryBadge(entry, hideCalories);
  const prompt = PROMPTS[state];
  const openDetail = (): void => navigation.navigate('EntryDetail', { entryId: entry.id });
  return (
    <Card testID="entry-card">
      <Touchable onPress={openDetail} style={styles.summary}>
        <EntrySummary
          leading={
            entry.hasPhoto ? (
              <EntryPhoto entry={entry} variant="thumbnail" />
            ) : (
              <IconTile {...getEntryIcon(entry)} />
            )
          }
          time={entry.time}
          title={getEntryTitle(entry)}
          badge={badge && <Badge {...badge} />}
        >
          <EntryCardDetails entry={entry} />
        </EntrySummary>
      </Touchable>
      {prompt && (
        <Pressable accessible={false} tabIndex={-1} onPress={openDetail}>
          <Row justify="space-between" gap="xs" wrap style={styles.prompt}>
            <Text variant="small" color="textMuted">
              {state === 'failed' && hasNumbers(entry) ? 'No new estimate' : prompt.note}
            </Text>
            <Row>
              {state === 'failed' && (
                <Chip
                  label="Retry"
                  variant="tinted"
                  compact
                  onPress={() => sync.enqueue({ type: 'estimateEntry', entryId: entry.id })}
                />
              )}
              <Chip label={prompt.editLabel} variant="tinted" compact onPress={openDetail} />
            </Row>
          </Row>
        </Pressable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Extends the touch target over the card's padding.
  summary: { margin: -spacing.md, padding: spacing.md },
  prompt: { marginLeft: sizes.touchTarget + spacing.md },
});
