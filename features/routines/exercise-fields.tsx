import type { ReactElement } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';

import { AddButton } from '@/components/add-button';
import { Field } from '@/components/field';
import { FormTextField } from '@/components/form-text-field';
import { IconButton } from '@/components/icon-button';
import { useServices } from '@/hooks/use-services';
import type { RoutineDefinition } from '@/store/mutations';
import { API_LIMITS } from '@/types/api-limits';
import { validateLength } from '@/utils/validation';

type Props = { control: Control<RoutineDefinition>; error: string | undefined };

const { maxLength } = API_LIMITS.ExerciseInput.name;

export function ExerciseFields({ control, error }: Props): ReactElement {
  const { generateId } = useServices();
  const { fields, append, swap, remove } = useFieldArray({
    control,
    name: 'exercises',
    keyName: 'key',
  });
  const canAdd = fields.length < API_LIMITS.RoutineCreate.exercises.maxItems;
  return (
    <Field label="Exercises" error={error}>
      {fields.map(({ key }, index) => (
        <FormTextField
          key={key}
          control={control}
          name={`exercises.${index}.name`}
          label={`Exercise ${index + 1}`}
          isLabelHidden
          placeholder="Bench press"
          enterKeyHint="done"
          validate={(text) => validateLength(text.trim(), { maxLength })}
          accessory={
            <>
              <IconButton
                icon="arrow-up"
                label={`Move exercise ${index + 1} up`}
                variant="plain"
                disabled={index === 0}
                onPress={() => swap(index, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                label={`Move exercise ${index + 1} down`}
                variant="plain"
                disabled={index === fields.length - 1}
                onPress={() => swap(index, index + 1)}
              />
              <IconButton
                icon="close"
                label={`Remove exercise ${index + 1}`}
                variant="plain"
                onPress={() => remove(index)}
              />
            </>
          }
        />
      ))}
      {canAdd && (
        <AddButton label="Add an exercise" onPress={() => append({ id: generateId(), name: '' })} />
      )}
    </Field>
  );
}
