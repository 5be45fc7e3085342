import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Checkbox } from '@/components/checkbox';
import { FieldError } from '@/components/field-error';
import { FormTextField } from '@/components/form-text-field';
import { PasswordField } from '@/components/password-field';
import { ScrollScreen } from '@/components/scroll-screen';
import { SegmentedControl } from '@/components/segmented-control';
import { useWelcomeForm, type WelcomeMode } from '@/features/auth/use-welcome-form';
import { WelcomeHero } from '@/features/auth/welcome-hero';
import type { SignOutReason } from '@/services/session/auth-store';
import { API_LIMITS } from '@/types/api-limits';
import { validateEmail, validateLength } from '@/utils/validation';

type Props = { reason?: SignOutReason; email?: string };

const MODES = [
  { value: 'signUp', label: 'Create account' },
  { value: 'signIn', label: 'Sign in' },
] as const;

const NOTICES: Partial<Record<SignOutReason, string>> = {
  expired: "Please sign in again. Anything you've logged is safe on this phone.",
  deleted: 'Your account and all its data have been deleted.',
};

const PASSWORD_LIMITS = API_LIMITS.SignupRequest.password;

export function WelcomeScreen({ reason, email = '' }: Props): ReactElement {
  const [mode, setMode] = useState<WelcomeMode>(email ? 'signIn' : 'signUp');
  const { form, submitForm } = useWelcomeForm(mode, email);
  const { errors, isSubmitting } = form.formState;
  const isSignUp = mode === 'signUp';
  const notice = reason && NOTICES[reason];

  function validatePassword(password: string): string | undefined {
    if (isSignUp) return validateLength(password, PASSWORD_LIMITS);
    return password === '' ? 'Enter your password.' : undefined;
  }

  function changeMode(nextMode: WelcomeMode): void {
    setMode(nextMode);
    form.clearErrors();
  }

  return (
    <ScrollScreen
      footer={
        <>
          {errors.root?.message && <Banner accent="amber" message={errors.root.message} />}
          <Button
            label={isSignUp ? 'Create account' : 'Sign in'}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <WelcomeHero />
      {notice && <Banner message={notice} />}
      <SegmentedControl label="Account" segments={MODES} value={mode} onChange={changeMode} />
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        validate={validateEmail}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        placeholder={
          isSignUp ? `At least ${PASSWORD_LIMITS.minLength} characters` : 'Your password'
        }
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        enterKeyHint="done"
        validate={validatePassword}
        onSubmitEditing={submitForm}
      />
      {isSignUp && (
        <Controller
          control={form.control}
          name="disclaimerAccepted"
          rules={{ required: 'Tick the box to continue.' }}
          render={({ field, fieldState }) => (
            <View>
              <Checkbox
                label="I've read that estimates are approximate and are not professional advice."
                isChecked={field.value}
                onChange={field.onChange}
              />
              <FieldError message={fieldState.error?.message} />
            </View>
          )}
        />
      )}
    </ScrollScreen>
  );
}
