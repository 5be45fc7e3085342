import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { shallow } from 'zustand/shallow';

import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { Field } from '@/components/field';
import { FormTextField } from '@/components/form-text-field';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { DeleteHabitDialog } from '@/features/habits/delete-habit-dialog';
import { HabitTimeFields } from '@/features/habits/habit-time-fields';
import { WeekdayButton } from '@/features/habits/weekday-button';
import { useToday } from '@/hooks/use-clock';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import type { Habit } from '@/types/api';
import { API_LIMITS } from '@/types/api-limits';
import { getWeekday, listPeriodDates, WEEKDAYS } from '@/utils/dates';
import { validateRequiredText } from '@/utils/validation';

function WeekdayPicker({
  days,
  onChange,
}: {
  days: number[];
  onChange: (days: number[]) => void;
}): ReactElement {
  return (
    <Row justify="space-between" gap="xs">
      {listPeriodDates('week', useToday()).map((date) => {
        const weekday = getWeekday(date);
        const isSelected = days.includes(weekday);
        const toggledDays = isSelected
          ? days.filter((day) => day !== weekday)
          : [...days, weekday].sort();
        return (
          <WeekdayButton
            key={date}
            date={date}
            variant={isSelected ? 'filled' : 'outlined'}
            onPress={() => onChange(toggledDays)}
          />
        );
      })}
    </Row>
  );
}

type Props = { habit?: Habit; onClose: () => void };

export function HabitSheet({ habit, onClose }: Props): ReactElement {
  const { generateId } = useServices();
  const { sync } = useSession();
  const [isDeleting, setIsDeleting] = useState(false);
  const savedTiming = { time: habit?.time ?? null, reminder: habit?.reminder ?? false };
  const {
    control,
    formState: { isDirty },
    handleSubmit,
  } = useForm({
    defaultValues: {
      name: habit?.name ?? '',
      days: habit?.days ?? WEEKDAYS,
      timing: savedTiming,
    },
  });

  function submitForm(archived: boolean): Promise<void> {
    return handleSubmit(({ name, days, timing }) => {
      const fields = { name: name.trim(), days, ...timing };
      // Only what changed, so that another phone's edits to the other fields stay.
      const changes = {
        ...(fields.name !== habit?.name && { name: fields.name }),
        ...(!shallow(days, habit?.days) && { days }),
        ...(!shallow(timing, savedTiming) && timing),
        ...(archived && { archived }),
      };
      sync.enqueue(
        habit
          ? { type: 'updateHabit', habitId: habit.id, changes }
          : { type: 'createHabit', habit: { ...fields, id: generateId() } },
      );
      onClose();
    })();
  }

  return (
    <Sheet
      title={habit ? 'Edit habit' : 'New habit'}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={
        <>
          <Button label="Save" onPress={() => submitForm(false)} />
          {habit && (
            <Columns minColumnWidth={70}>
              <Button label="Archive" variant="mutedText" onPress={() => submitForm(true)} />
              <Button label="Delete" variant="dangerText" onPress={() => setIsDeleting(true)} />
            </Columns>
          )}
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Stretch, read, vitamin D…"
        enterKeyHint="done"
        validate={(text) =>
          validateRequiredText(text, API_LIMITS.HabitCreate.name, 'Give the habit a name.')
        }
      />
      <Controller
        control={control}
        name="days"
        rules={{ required: 'Choose at least one day.' }}
        render={({ field, fieldState }) => (
          <Field label="Days" error={fieldState.error?.message}>
            <WeekdayPicker days={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="timing"
        render={({ field }) => <HabitTimeFields timing={field.value} onChange={field.onChange} />}
      />
      {habit && isDeleting && (
        <DeleteHabitDialog
          habit={habit}
          onDeleted={onClose}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </Sheet>
  );
}
