import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { FieldError } from '@/components/field-error';
import { FooterNote } from '@/components/footer-note';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { Text } from '@/components/text';
import { ExerciseCard } from '@/features/routines/exercise-card';
import { listSetLogs, validateSession } from '@/features/routines/set-drafts';
import { getElapsedMs, useGymSession } from '@/features/routines/use-gym-session';
import { useClockValue } from '@/hooks/use-clock';
import { useOpenDay } from '@/hooks/use-open-day';
import type { GymSession } from '@/store/gym-session';
import { formatCount } from '@/utils/numbers';

function SessionTimer({ session }: { session: GymSession }): ReactElement {
  const seconds = useClockValue((clock) => Math.floor(getElapsedMs(session, clock) / 1000));
  return <Badge label={`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`} />;
}

export function GymSessionScreen({
  route,
}: StaticScreenProps<{ routineId: string }>): ReactElement {
  const navigation = useNavigation();
  const openDay = useOpenDay();
  const { session, isStored, setSets, finishSession, discardSession } = useGymSession(
    route.params.routineId,
  );
  const [wasRefused, setWasRefused] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);

  function submitSession(): void {
    const isValid = validateSession(session) === undefined;
    setWasRefused(!isValid);
    if (!isValid) return;
    finishSession();
    openDay(session.date);
  }

  function discardAndLeave(): void {
    setIsDiscarding(false);
    discardSession();
    navigation.goBack();
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={session.name}
          backIcon="chevron-down"
          backLabel="Continue later"
          action={<SessionTimer session={session} />}
        />
      }
      footer={
        <>
          {wasRefused && <FieldError message={validateSession(session)} />}
          <Button label="Finish" onPress={submitSession} />
          <FooterNote>{formatCount(listSetLogs(session).length, 'set')} so far</FooterNote>
        </>
      }
    >
      <Text variant="small" color="textMuted" centered>
        Tick a set to take the grey numbers. 0 is body weight.
      </Text>
      {session.exercises.map((exercise) => (
        <ExerciseCard
          key={exercise.id}
          exercise={exercise}
          units={session.units}
          showsAllErrors={wasRefused}
          onChange={setSets}
        />
      ))}

      {isStored && (
        <Button
          label="Discard this session"
          variant="dangerText"
          onPress={() => setIsDiscarding(true)}
        />
      )}
      {isDiscarding && (
        <ConfirmDialog
          title="Discard this session?"
          message="The sets you've entered won't be saved."
          confirmLabel="Discard session"
          isDestructive
          onConfirm={discardAndLeave}
          onCancel={() => setIsDiscarding(false)}
        />
      )}
    </ScrollScreen>
  );
}
