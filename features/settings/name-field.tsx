import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { FormTextField } from '@/components/form-text-field';
import { API_LIMITS } from '@/types/api-limits';
import { validateRequiredText } from '@/utils/validation';

export function NameField({
  control,
}: {
  control: Control<{ displayName: string }>;
}): ReactElement {
  return (
    <FormTextField
      control={control}
      name="displayName"
      label="What should we call you?"
      placeholder="Your name"
      autoComplete="given-name"
      autoCapitalize="words"
      enterKeyHint="done"
      validate={(text) =>
        validateRequiredText(
          text,
          API_LIMITS.AccountUpdate.displayName,
          'Enter a name. Any name will do.',
        )
      }
    />
  );
}
