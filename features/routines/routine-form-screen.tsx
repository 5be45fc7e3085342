import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { FormTextField } from '@/components/form-text-field';
import { IconButton } from '@/components/icon-button';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { ExerciseFields } from '@/features/routines/exercise-fields';
import { useJournal } from '@/hooks/use-journal';
import { useLeaveConfirmation } from '@/hooks/use-leave-confirmation';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import type { RoutineDefinition } from '@/store/mutations';
import { API_LIMITS } from '@/types/api-limits';
import { validateRequiredText } from '@/utils/validation';

export function RoutineFormScreen({
  route,
}: StaticScreenProps<{ routineId?: string }>): ReactElement {
  const { generateId } = useServices();
  const { sync } = useSession();
  const routine = useJournal(({ routines }) =>
    routines?.find(({ id }) => id === route.params.routineId),
  );
  const [defaultValues] = useState<RoutineDefinition>(
    () => routine ?? { id: generateId(), name: '', exercises: [{ id: generateId(), name: '' }] },
  );
  const {
    control,
    formState: { errors, isDirty },
    setError,
    handleSubmit,
  } = useForm({ defaultValues });
  const { dialog, leaveScreen } = useLeaveConfirmation(isDirty);
  const [isDeleting, setIsDeleting] = useState(false);

  const submitForm = handleSubmit((values) => {
    const exercises = values.exercises
      .map(({ id, name }) => ({ id, name: name.trim() }))
      .filter(({ name }) => name !== '');
    if (exercises.length === 0) return setError('root', { message: 'Add at least one exercise.' });
    sync.enqueue({
      type: routine ? 'updateRoutine' : 'createRoutine',
      routine: { id: values.id, name: values.name.trim(), exercises },
    });
    leaveScreen();
  });

  function deleteRoutine(): void {
    setIsDeleting(false);
    sync.enqueue({ type: 'deleteRoutine', routineId: defaultValues.id });
    leaveScreen();
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={routine ? 'Edit routine' : 'New routine'}
          action={
            routine && (
              <IconButton icon="trash-outline" label="Delete" onPress={() => setIsDeleting(true)} />
            )
          }
        />
      }
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Upper body"
        enterKeyHint="done"
        validate={(text) =>
          validateRequiredText(text, API_LIMITS.RoutineCreate.name, 'Give the routine a name.')
        }
      />
      <ExerciseFields control={control} error={errors.root?.message} />
      {isDeleting && (
        <ConfirmDialog
          title={`Delete ${defaultValues.name}?`}
          message="Your past sessions stay in your journal."
          confirmLabel="Delete routine"
          isDestructive
          onConfirm={deleteRoutine}
          onCancel={() => setIsDeleting(false)}
        />
      )}
      {dialog}
    </ScrollScreen>
  );
}
