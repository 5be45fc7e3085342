import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { Keyboard, View } from 'react-native';

import { SlideIn } from '@/components/slide-in';
import { spacing } from '@/constants/theme';
import { EntryCard } from '@/features/entries/entry-card';
import { TimelineHabit } from '@/features/habits/timeline-habit';
import { DayOverview } from '@/features/today/day-overview';
import { DaySections } from '@/features/today/day-sections';
import { useAddedEntryId } from '@/features/today/use-added-entry-id';
import { type TimelineItem, useTimelineItems } from '@/features/today/use-timeline-items';
import { createStylesHook } from '@/hooks/use-theme';
import type { JournalEntry } from '@/store/journal';

// By then a new card has been measured, and the log bar has collapsed.
const SCROLL_DELAY_MS = 80;
const FIXED_SCROLL_POSITION = { disabled: true };
const getItemKey = ({ id }: TimelineItem): string => id;
const getItemType = ({ type }: TimelineItem): string => type;

const EntryRow = memo(function EntryRow({
  entry,
  isNew,
}: {
  entry: JournalEntry;
  isNew: boolean;
}): ReactElement {
  return (
    <SlideIn isNew={isNew}>
      <EntryCard entry={entry} />
    </SlideIn>
  );
});

function Connector(): ReactElement {
  return <View style={useStyles().connector} />;
}

export function Timeline({ date }: { date: string }): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const items = useTimelineItems(date);
  const addedEntryId = useAddedEntryId(date);
  const addedIndex = items.findIndex(({ id }) => id === addedEntryId);
  const header = useMemo(() => <DayOverview date={date} />, [date]);
  const footer = useMemo(() => <DaySections date={date} />, [date]);

  useEffect(() => {
    if (addedIndex < 0) return;
    const timer = setTimeout(
      () =>
        listRef.current?.scrollToIndex({ index: addedIndex, viewPosition: 0.6, animated: true }),
      SCROLL_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [addedEntryId, addedIndex]);

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<TimelineItem>) => {
      if (item.type === 'habit')
        return <TimelineHabit habit={item.habit} date={date} time={item.time} />;
      return <EntryRow entry={item.entry} isNew={item.id === addedEntryId} />;
    },
    [addedEntryId, date],
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      getItemType={getItemType}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      ItemSeparatorComponent={Connector}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListHeaderComponentStyle={items.length > 0 && styles.header}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      onScrollBeginDrag={Keyboard.dismiss}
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
