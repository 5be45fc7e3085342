import type { ReactElement } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  label: string;
  onPress: () => void;
};

/** A form's submit button, below the error that belongs to no single field. */
export function FormSubmit<Values extends FieldValues>({
  control,
  label,
  onPress,
}: Props<Values>): ReactElement {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      {errors.root?.message && <Banner accent="amber" message={errors.root.message} />}
      <Button label={label} isLoading={isSubmitting} onPress={onPress} />
    </>
  );
}
