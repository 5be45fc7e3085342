import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { Checkbox } from '@/components/checkbox';
import { Field } from '@/components/field';

type Props<Values extends FieldValues> = { control: Control<Values>; name: FieldPath<Values> };

export function DisclaimerField<Values extends FieldValues>({
  control,
  name,
}: Props<Values>): ReactElement {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: 'Tick the box to continue.' },
  });
  return (
    <Field error={fieldState.error?.message}>
      <Checkbox
        label="I've read that estimates are approximate and are not professional advice."
        isChecked={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
