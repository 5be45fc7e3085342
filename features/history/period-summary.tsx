import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { Columns } from '@/components/columns';
import { MessageCard, MessageIcon } from '@/components/message-card';
import { MonthCalendar } from '@/components/month-calendar';
import { StatTile } from '@/components/stat-tile';
import { ActivityCard } from '@/features/history/activity-card';
import { ChartCard } from '@/features/history/chart-card';
import { MacroSplitCard } from '@/features/history/macro-split-card';
import { MetricAverages } from '@/features/history/metric-averages';
import { useJournal } from '@/hooks/use-journal';
import { useOpenDay } from '@/hooks/use-open-day';
import type { Summary } from '@/types/api';
import { formatDate } from '@/utils/date-formats';

type Props = { summary: Summary; today: string };

export function PeriodSummary({ summary, today }: Props): ReactElement {
  const navigation = useNavigation();
  const openDay = useOpenDay();
  const hideCalories = useJournal(({ account }) => account.hideCalories);
  const { period, startDate, endDate, days, averages, bestDay } = summary;
  const loggedDates = new Set(
    days.filter(({ entryCount }) => entryCount > 0).map(({ date }) => date),
  );
  const calendar = period === 'month' && (
    <Card>
      <MonthCalendar month={startDate} today={today} loggedDates={loggedDates} onSelect={openDay} />
    </Card>
  );

  if (loggedDates.size === 0) {
    return (
      <>
        <MessageCard
          illustration={<MessageIcon icon="stats-chart" accent="green" />}
          title={`A quiet ${period}`}
          message="Once there's an entry, its figures appear here."
        >
          <Chip
            label="Write something"
            variant="tinted"
            onPress={() => openDay(endDate < today ? endDate : today)}
          />
        </MessageCard>
        {period === 'day' && days[0] && <MetricAverages figures={days[0]} />}
        {calendar}
      </>
    );
  }

  return (
    <>
      <ChartCard summary={summary} today={today} hideCalories={hideCalories} />
      {!hideCalories && averages.proteinG + averages.carbsG + averages.fatG > 0 && (
        <MacroSplitCard nutrition={averages} />
      )}
      <MetricAverages figures={averages} />
      <Columns minColumnWidth={140}>
        {period === 'day' && (
          <StatTile
            icon="leaf"
            accent="green"
            value="Open"
            label="This day"
            onPress={() => openDay(startDate)}
          />
        )}
        {period !== 'day' && bestDay !== null && (
          <StatTile
            icon="star"
            accent="amber"
            value={formatDate(bestDay, period === 'week' ? 'weekday' : 'dayShortMonth')}
            label="Best day"
            onPress={() => openDay(bestDay)}
          />
        )}
        <Button
          label="Reading"
          icon="sparkles"
          onPress={() => navigation.navigate('Reading', { period, startDate })}
          style={styles.reading}
        />
      </Columns>
      {summary.workoutCount > 0 && <ActivityCard summary={summary} hideCalories={hideCalories} />}
      {calendar}
    </>
  );
}

const styles = StyleSheet.create({ reading: { flexGrow: 1 } });
