import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/form-text-field';
import { type NumberLimits, validateNumber } from '@/utils/validation';

type Props<Values extends FieldValues> = FormTextFieldProps<Values> & { limits: NumberLimits };

/** A form field for a number within `limits`. Read its value with `readNumberField`. */
export function NumberField<Values extends FieldValues>({
  limits,
  ...props
}: Props<Values>): ReactElement {
  return (
    <FormTextField
      inputMode={limits.type === 'integer' ? 'numeric' : 'decimal'}
      enterKeyHint="done"
      selectTextOnFocus
      validate={(text) => validateNumber(text, limits)}
      {...props}
    />
  );
}
