import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { Row } from '@/components/row';
import { SegmentedControl } from '@/components/segmented-control';
import { Sheet } from '@/components/sheet';
import { TimePicker } from '@/components/time-picker';
import { DateSheet } from '@/features/entries/date-sheet';
import { ENTRY_KINDS } from '@/features/entries/entry-kinds';
import { isMeasured } from '@/features/entries/entry-presentation';
import type { EntryDraft } from '@/features/entries/use-entry-draft';
import { useToday } from '@/hooks/use-clock';
import { formatRelativeDate, formatTime } from '@/utils/date-formats';

export function EntryPropertyChips({
  draft: { entry, editFields },
}: {
  draft: EntryDraft;
}): ReactElement {
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'date' | 'time' | 'kind' | null>(null);
  const kind = ENTRY_KINDS.find(({ value }) => value === entry.kind) ?? ENTRY_KINDS[0];
  const dateLabel = formatRelativeDate(entry.date, today);
  const timeLabel = formatTime(entry.time);
  const closeSheet = (): void => setOpenSheet(null);

  const editAndClose: EntryDraft['editFields'] = (fields) => {
    editFields(fields);
    closeSheet();
  };

  return (
    <Row wrap>
      <Chip
        aria-label={`Date: ${dateLabel}`}
        label={dateLabel}
        icon="calendar-outline"
        onPress={() => setOpenSheet('date')}
      />
      <Chip
        aria-label={`Time: ${timeLabel}`}
        label={timeLabel}
        icon="time-outline"
        onPress={() => setOpenSheet('time')}
      />
      {!isMeasured(entry) && (
        <Chip
          aria-label={`Type: ${kind.label}`}
          label={kind.label}
          icon={kind.icon}
          onPress={() => setOpenSheet('kind')}
        />
      )}
      {openSheet === 'date' && (
        <DateSheet
          date={entry.date}
          onSelect={(date) => editAndClose({ date })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'time' && (
        <Sheet
          title="Time"
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          <TimePicker time={entry.time} onChange={(time) => editFields({ time })} />
        </Sheet>
      )}
      {openSheet === 'kind' && (
        <Sheet title="What kind of entry is this?" onClose={closeSheet}>
          <SegmentedControl
            label="Type of entry"
            segments={ENTRY_KINDS}
            value={entry.kind}
            onChange={(value) => editAndClose({ kind: value })}
          />
        </Sheet>
      )}
    </Row>
  );
}
