import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Chip } from '@/components/chip';
import { IconButton } from '@/components/icon-button';
import { MessageCard, MessageIcon } from '@/components/message-card';
import { ResourcePlaceholder } from '@/components/resource-placeholder';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { RoutineCard } from '@/features/routines/routine-card';
import { useJournal } from '@/hooks/use-journal';
import { useResource } from '@/hooks/use-resource';

export function RoutinesScreen(): ReactElement {
  const navigation = useNavigation();
  const status = useResource({ type: 'routines' });
  const routines = useJournal((journal) => journal.routines);
  const openForm = (routineId?: string): void => navigation.navigate('RoutineForm', { routineId });
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Gym routines"
          action={
            <IconButton
              icon="add"
              label="New routine"
              variant="primary"
              onPress={() => openForm()}
            />
          }
        />
      }
    >
      {status !== 'ready' && (
        <ResourcePlaceholder status={status} subject="your routines" skeletonHeights={[112, 112]} />
      )}
      {routines?.length === 0 && (
        <MessageCard
          illustration={<MessageIcon icon="barbell" accent="coral" />}
          title="Your gym, your order"
          message="List your exercises once. Each session then shows what you did last time."
        >
          <Chip label="Add a routine" icon="add" variant="tinted" onPress={() => openForm()} />
        </MessageCard>
      )}
      {routines?.map((routine) => (
        <RoutineCard
          key={routine.id}
          routine={routine}
          details={routine.exercises.map(({ name }) => name).join(' · ')}
          onPress={() => openForm(routine.id)}
        />
      ))}
    </ScrollScreen>
  );
}
