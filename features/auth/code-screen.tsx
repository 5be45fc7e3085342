import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormSubmit } from '@/components/form-submit';
import { FormTextField } from '@/components/form-text-field';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenIntroduction } from '@/components/screen-introduction';
import { ScrollScreen } from '@/components/scroll-screen';
import { COMPACT_FONT_SCALE, typography } from '@/constants/theme';
import type { AuthScreenProps } from '@/features/auth/auth-routes';
import { DisclaimerField } from '@/features/auth/disclaimer-field';
import { ResendCodeButton } from '@/features/auth/resend-code-button';
import { useAuthState } from '@/hooks/use-auth-state';
import { useServices } from '@/hooks/use-services';
import { describeError, getErrorCode } from '@/services/api/api-error';
import { verifyCode } from '@/services/api/auth';
import { createApiClient } from '@/services/api/client';

const CODE_LENGTH = 6;

export function CodeScreen({ route, navigation }: AuthScreenProps<'Code'>): ReactElement {
  const { email, disclaimerAccepted, isPasswordReset } = route.params;
  const services = useServices();
  const { startSession } = useAuthState();
  const { control, setError, setValue, handleSubmit } = useForm({
    defaultValues: { code: '', disclaimerAccepted },
    reValidateMode: 'onSubmit',
  });
  const [needsDisclaimer, setNeedsDisclaimer] = useState(false);

  const submitForm = handleSubmit(async (values) => {
    try {
      const credentials = await verifyCode(createApiClient(services), {
        ...values,
        email,
        timeZone: services.clock.getTimeZone(),
      });
      if (isPasswordReset || !credentials.user.hasPassword)
        navigation.reset({ routes: [{ name: 'NewPassword', params: { credentials } }] });
      else await startSession(credentials);
    } catch (error) {
      if (getErrorCode(error) === 'disclaimer_required') setNeedsDisclaimer(true);
      else
        setError('code', {
          message: describeError(error, {
            invalid_code: "That code isn't right, or has expired. Check it, or ask for a new one.",
          }),
        });
    }
  });

  // A pasted code may come with spaces or the words around it.
  function handleCodeChange(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setValue('code', code);
    if (code.length === CODE_LENGTH) void submitForm();
  }

  return (
    <ScrollScreen
      header={<ScreenHeader />}
      footer={
        <FormSubmit
          control={control}
          label={needsDisclaimer ? 'Create account' : 'Continue'}
          onPress={submitForm}
        />
      }
    >
      <ScreenIntroduction
        title="Check your e-mail"
        message={`We've sent a six-digit code to ${email}. It works for 10 minutes.`}
      />
      <FormTextField
        control={control}
        name="code"
        label="Code"
        placeholder="······"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        validate={(code) => (code.length === CODE_LENGTH ? undefined : 'Enter all six digits.')}
        onChangeText={handleCodeChange}
        style={styles.code}
      />
      {needsDisclaimer && <DisclaimerField control={control} name="disclaimerAccepted" />}
      <ResendCodeButton email={email} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
