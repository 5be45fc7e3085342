import { type ReactElement, useState } from 'react';

import { StatTile } from '@/components/stat-tile';
import { SleepSheet } from '@/features/metrics/sleep-sheet';
import { useJournal } from '@/hooks/use-journal';
import { getDay } from '@/store/journal';
import { formatDuration } from '@/utils/date-formats';

export function SleepTile({ date }: { date: string }): ReactElement {
  const sleepMin = useJournal((journal) => getDay(journal, date).metrics.sleepMin);
  const isImported = useJournal(
    (journal) => getDay(journal, date).metrics.sleepSource === 'health',
  );
  const emptyValue = useJournal((journal) => (getDay(journal, date).isLoaded ? 'Add' : '–'));
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <StatTile
        icon="moon"
        accent="indigo"
        value={sleepMin === null ? emptyValue : formatDuration(sleepMin)}
        label={isImported ? 'Sleep, from Health' : 'Sleep'}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <SleepSheet
          date={date}
          sleepMin={sleepMin}
          canClear={sleepMin !== null && !isImported}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
