import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/section-header';
import { RoutineCard, type RoutineLink } from '@/features/routines/routine-card';

export function GymSection({ routine }: { routine: RoutineLink }): ReactElement {
  const navigation = useNavigation();
  const openRoutines = (): void => navigation.navigate('Routines');
  return (
    <>
      <SectionHeader title="Gym" action={{ label: 'All routines', onPress: openRoutines }} />
      <RoutineCard routine={routine} onPress={openRoutines} />
    </>
  );
}
