import { type ReactElement, useState } from 'react';

import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Figure } from '@/components/figure';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { ActivitySheet } from '@/features/entries/activity-sheet';
import { SetLogList } from '@/features/entries/set-log-list';
import type { EntryDraft } from '@/features/entries/use-entry-draft';
import { useAccount } from '@/hooks/use-journal';
import type { Entry } from '@/types/api';
import { formatDuration } from '@/utils/date-formats';
import { formatNumber } from '@/utils/numbers';
import { formatMeasure } from '@/utils/units';

function getOriginLabel({ source, status }: Entry): string {
  if (source === 'health') return 'From Health';
  if (source === 'routine') return 'Gym session';
  return status === 'edited' ? 'Your numbers' : 'Estimated';
}

/** The numbers of an activity, or the duration of a leisure entry. */
export function ActivityEditor({
  draft: { entry, editFields },
}: {
  draft: EntryDraft;
}): ReactElement {
  const { units, hideCalories } = useAccount();
  const [isEditing, setIsEditing] = useState(false);
  const { durationMin, distanceKm, kcalBurned } = entry;
  const isActivity = entry.kind === 'activity';
  const openSheet = (): void => setIsEditing(true);
  return (
    <>
      {durationMin !== null && (
        <Card variant="main">
          <Figure
            value={formatNumber(durationMin)}
            unit={durationMin === 1 ? 'minute' : 'minutes'}
            badge={<Badge label={getOriginLabel(entry)} accent={isActivity ? 'coral' : 'indigo'} />}
          />
        </Card>
      )}
      <SetLogList setLogs={entry.setLogs} units={units} />
      <ListGroup>
        <ListRow
          icon="time"
          accent="indigo"
          title="Duration"
          value={durationMin === null ? 'Add' : formatDuration(durationMin)}
          onPress={openSheet}
        />
        {isActivity && (
          <ListRow
            icon="navigate"
            accent="blue"
            title="Distance"
            value={distanceKm === null ? 'Add' : formatMeasure(distanceKm, 'distance', units)}
            onPress={openSheet}
          />
        )}
        {isActivity && !hideCalories && (
          <ListRow
            icon="flame"
            accent="coral"
            title="Burned"
            value={kcalBurned === null ? 'Add' : `roughly ${formatNumber(kcalBurned)} kcal`}
            onPress={openSheet}
          />
        )}
      </ListGroup>
      {isEditing && (
        <ActivitySheet entry={entry} onSave={editFields} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
