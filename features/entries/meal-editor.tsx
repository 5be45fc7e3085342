import { type ReactElement, useState } from 'react';

import { AddButton } from '@/components/add-button';
import { Badge } from '@/components/badge';
import { Field } from '@/components/field';
import { ListGroup } from '@/components/list-group';
import { NutritionCard } from '@/components/nutrition-card';
import { SegmentedControl } from '@/components/segmented-control';
import { Skeleton } from '@/components/skeleton';
import { ItemRow } from '@/features/entries/item-row';
import { ItemSheet } from '@/features/entries/item-sheet';
import type { EntryDraft } from '@/features/entries/use-entry-draft';
import { useJournal } from '@/hooks/use-journal';
import type { EntryItem } from '@/types/api';
import { API_LIMITS } from '@/types/api-limits';

const PORTIONS = [
  { value: 0.5, label: '½', accessibilityLabel: 'Half' },
  { value: 0.75, label: '¾', accessibilityLabel: 'Three quarters' },
  { value: 1, label: 'All' },
  { value: 1.5, label: '1½', accessibilityLabel: 'One and a half' },
  { value: 2, label: '2×', accessibilityLabel: 'Double' },
];

/** The items as they were when the sheet opened. An index past their end adds an item. */
type ItemSelection = { items: EntryItem[]; index: number };

export function MealEditor({ draft }: { draft: EntryDraft }): ReactElement {
  const hideCalories = useJournal(({ account }) => account.hideCalories);
  const [selection, setSelection] = useState<ItemSelection | null>(null);
  const { entry } = draft;
  const hasItems = entry.items.length > 0;
  const selectItem = (index: number): void => setSelection({ items: entry.items, index });

  function replaceItem({ items, index }: ItemSelection, replacements: EntryItem[]): void {
    draft.setItems([...items.slice(0, index), ...replacements, ...items.slice(index + 1)]);
    setSelection(null);
  }

  return (
    <>
      {!hasItems && entry.status === 'pending' && <Skeleton height={132} />}
      {hasItems && !hideCalories && (
        <NutritionCard
          label="Meal totals"
          nutrition={entry}
          badge={<Badge label={entry.status === 'edited' ? 'Your numbers' : 'Estimated'} />}
        />
      )}
      {hasItems && (
        <Field label="How much did you have?" error={draft.portionError}>
          <SegmentedControl
            label="How much did you have?"
            segments={PORTIONS}
            value={draft.portion}
            onChange={draft.setPortion}
          />
        </Field>
      )}
      <ListGroup>
        {entry.items.map((item, index) => (
          <ItemRow
            key={index}
            item={item}
            hideCalories={hideCalories}
            onPress={() => selectItem(index)}
          />
        ))}
        {entry.items.length < API_LIMITS.EntryUpdate.items.maxItems && (
          <AddButton label="Add an item" onPress={() => selectItem(entry.items.length)} />
        )}
      </ListGroup>
      {selection && (
        <ItemSheet
          item={selection.items[selection.index]}
          hideCalories={hideCalories}
          onSave={(item) => replaceItem(selection, [item])}
          onRemove={() => replaceItem(selection, [])}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
