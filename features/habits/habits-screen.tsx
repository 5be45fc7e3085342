import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/banner';
import { Chip } from '@/components/chip';
import { IconButton } from '@/components/icon-button';
import { MessageCard, MessageIcon } from '@/components/message-card';
import { ResourcePlaceholder } from '@/components/resource-placeholder';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { Text } from '@/components/text';
import { ArchivedHabits } from '@/features/habits/archived-habits';
import { HabitCard } from '@/features/habits/habit-card';
import { HabitSheet } from '@/features/habits/habit-sheet';
import { useToday } from '@/hooks/use-clock';
import { useJournal } from '@/hooks/use-journal';
import { useResource } from '@/hooks/use-resource';
import type { Habit } from '@/types/api';
import { getPeriodStart } from '@/utils/dates';

export function HabitsScreen(): ReactElement {
  const today = useToday();
  const status = useResource({ type: 'habits' });
  const weekStatus = useResource({ type: 'habitWeek', startDate: getPeriodStart('week', today) });
  const habits = useJournal((journal) => journal.habits) ?? [];
  const [sheet, setSheet] = useState<{ habit?: Habit } | null>(null);
  const activeHabits = habits.filter(({ archived }) => !archived);
  const archivedHabits = habits.filter(({ archived }) => archived);

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Habits"
          action={
            <IconButton
              icon="add"
              label="New habit"
              variant="primary"
              onPress={() => setSheet({})}
            />
          }
        />
      }
    >
      {status !== 'ready' && (
        <ResourcePlaceholder
          status={status}
          subject="your habits"
          skeletonHeights={[112, 112, 112]}
        />
      )}
      {status === 'ready' && activeHabits.length === 0 && (
        <MessageCard
          illustration={<MessageIcon icon="checkmark-done" accent="green" />}
          title="Small things, often"
          message="A stretch, a vitamin, a page of a book. Tick it off on the days it happens."
        >
          <Chip label="Add a habit" icon="add" variant="tinted" onPress={() => setSheet({})} />
        </MessageCard>
      )}
      {activeHabits.length > 0 && (weekStatus === 'offline' || weekStatus === 'error') && (
        <Banner
          icon="cloud-offline-outline"
          message="Some of this week's ticks haven't reached this phone yet."
        />
      )}
      {activeHabits.length > 0 && (
        <Text variant="eyebrow" color="textMuted">
          Ticked this week
        </Text>
      )}
      {activeHabits.map((habit) => (
        <HabitCard key={habit.id} habit={habit} today={today} onEdit={() => setSheet({ habit })} />
      ))}
      {archivedHabits.length > 0 && <ArchivedHabits habits={archivedHabits} />}
      {sheet && <HabitSheet habit={sheet.habit} onClose={() => setSheet(null)} />}
    </ScrollScreen>
  );
}
