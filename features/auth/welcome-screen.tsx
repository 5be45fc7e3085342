import { type ReactElement, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { FormSubmit } from '@/components/form-submit';
import { FormTextField } from '@/components/form-text-field';
import { NewPasswordField, PasswordField } from '@/components/password-field';
import { ScrollScreen } from '@/components/scroll-screen';
import { SegmentedControl } from '@/components/segmented-control';
import type { AuthScreenProps } from '@/features/auth/auth-routes';
import { DisclaimerField } from '@/features/auth/disclaimer-field';
import { useWelcomeForm, type WelcomeMode } from '@/features/auth/use-welcome-form';
import { WelcomeHero } from '@/features/auth/welcome-hero';
import type { SignOutReason } from '@/services/session/auth-store';
import { validateEmail } from '@/utils/validation';

const MODES = [
  { value: 'signUp', label: 'Create account' },
  { value: 'signIn', label: 'Sign in' },
] as const;

const NOTICES: Partial<Record<SignOutReason, string>> = {
  expired: "Please sign in again. Anything you've logged is safe.",
  deleted: 'Your account and all its data have been deleted.',
};

export function WelcomeScreen({ route, navigation }: AuthScreenProps<'Welcome'>): ReactElement {
  const { reason, email = '' } = route.params;
  const [mode, setMode] = useState<WelcomeMode>(email ? 'signIn' : 'signUp');
  const { form, isSendingCode, submitForm, sendCode } = useWelcomeForm(mode, email);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isSignUp = mode === 'signUp';
  const notice = reason && NOTICES[reason];
  const ModePasswordField = isSignUp ? NewPasswordField : PasswordField;

  function changeMode(nextMode: WelcomeMode): void {
    setMode(nextMode);
    form.clearErrors();
  }

  async function continueWithCode(isPasswordReset: boolean): Promise<void> {
    if (!(await sendCode())) return;
    const values = form.getValues();
    navigation.navigate('Code', {
      email: values.email.trim(),
      disclaimerAccepted: values.disclaimerAccepted,
      isPasswordReset,
    });
  }

  return (
    <ScrollScreen
      footer={
        <>
          <FormSubmit
            control={form.control}
            label={isSignUp ? 'Create account' : 'Sign in'}
            onPress={submitForm}
          />
          {!isKeyboardVisible && (
            <Button
              label="E-mail me a code instead"
              variant="secondary"
              isLoading={isSendingCode}
              onPress={() => continueWithCode(false)}
            />
          )}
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
      <ModePasswordField
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={submitForm}
      />
      {isSignUp ? (
        <DisclaimerField control={form.control} name="disclaimerAccepted" />
      ) : (
        <Button
          label="Forgot your password?"
          variant="text"
          disabled={isSendingCode}
          onPress={() => continueWithCode(true)}
        />
      )}
    </ScrollScreen>
  );
}
