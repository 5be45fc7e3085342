import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/form-text-field';
import { IconButton } from '@/components/icon-button';
import { API_LIMITS } from '@/types/api-limits';
import { validateLength } from '@/utils/validation';

export function PasswordField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      enterKeyHint="done"
      validate={(text) => (text === '' ? 'Enter your password.' : undefined)}
      accessory={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactElement {
  const limits = API_LIMITS.PasswordUpdate.newPassword;
  return (
    <PasswordField
      autoComplete="new-password"
      placeholder={`At least ${limits.minLength} characters`}
      validate={(text) => validateLength(text, limits)}
      {...props}
    />
  );
}
