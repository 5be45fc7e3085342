import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { SlideIn } from '@/components/slide-in';
import { spacing } from '@/constants/theme';
import { EntryCard } from '@/features/entries/entry-card';
import { DayOverview } from '@/features/today/day-overview';
import { useAddedEntryId } from '@/features/today/use-added-entry-id';
import { useJournal } from '@/hooks/use-journal';
import { createStylesHook } from '@/hooks/use-theme';
import { getDay, type JournalEntry } from '@/store/journal';

function Connector(): ReactElement {
  return <View style={useStyles().connector} />;
}

export function Timeline({ date }: { date: string }): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<JournalEntry>>(null);
  const entries = useJournal((journal) => getDay(journal, date).entries);
  const addedEntryId = useAddedEntryId(date);
  const addedIndex = entries.findIndex(({ id }) => id === addedEntryId);
  const header = useMemo(() => <DayOverview date={date} />, [date]);

  useEffect(() => {
    if (addedIndex >= 0)
      void listRef.current?.scrollToIndex({ index: addedIndex, viewPosition: 0.7, animated: true });
  }, [addedEntryId, addedIndex]);

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<JournalEntry>) => {
      const card = <EntryCard entry={item} />;
      return item.id === addedEntryId ? <SlideIn>{card}</SlideIn> : card;
    },
    [addedEntryId],
  );

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ItemSeparatorComponent={Connector}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={entries.length > 0 && styles.header}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gutter,
  },
  header: { paddingBottom: spacing.md },
  // Runs through the centres of the cards' icon tiles.
  connector: { width: 2, height: spacing.sm, marginLeft: 34, backgroundColor: colors.border },
}));
