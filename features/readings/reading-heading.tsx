import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/badge';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useToday } from '@/hooks/use-clock';
import { useJournal } from '@/hooks/use-journal';
import { useResource } from '@/hooks/use-resource';
import { useServices } from '@/hooks/use-services';
import { getLocalDateTime } from '@/services/device/clock';
import { getPeriodKey } from '@/store/journal';
import type { Period } from '@/types/api';
import { formatDuration, formatPeriod, formatRelativeDate, formatTime } from '@/utils/date-formats';
import { formatCount } from '@/utils/numbers';

type Props = { period: Period; startDate: string; createdAt: string | undefined };

export function ReadingHeading({ period, startDate, createdAt }: Props): ReactElement {
  useResource({ type: 'summary', period, startDate });
  const { clock } = useServices();
  const today = useToday();
  const summary = useJournal(({ summaries }) => summaries[getPeriodKey({ period, startDate })]);
  const written = createdAt === undefined ? null : getLocalDateTime(clock, new Date(createdAt));
  return (
    <>
      <View>
        <Text variant="eyebrow" color="textMuted">
          {written
            ? `Written ${formatRelativeDate(written.date, today)} at ${formatTime(written.time)}`
            : `Your ${period}`}
        </Text>
        <Text variant="title">{formatPeriod(period, startDate, today)}</Text>
      </View>
      {summary && summary.loggedDayCount > 0 && (
        <Row wrap>
          <Badge
            label={
              period === 'day'
                ? formatCount(summary.days[0]?.entryCount ?? 0, 'entry', 'entries')
                : `${formatCount(summary.loggedDayCount, 'day')} logged`
            }
          />
          {summary.workoutCount > 0 && (
            <Badge accent="coral" label={formatCount(summary.workoutCount, 'workout')} />
          )}
          {summary.averages.sleepMin !== null && (
            <Badge accent="indigo" label={`${formatDuration(summary.averages.sleepMin)} sleep`} />
          )}
        </Row>
      )}
    </>
  );
}
