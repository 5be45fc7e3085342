import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAuthState } from '@/hooks/use-auth-state';
import { useServices } from '@/hooks/use-services';
import { describeError, getErrorCode } from '@/services/api/api-error';
import { requestCode, signIn, signUp } from '@/services/api/auth';
import { createApiClient } from '@/services/api/client';

export type WelcomeMode = 'signUp' | 'signIn';

type WelcomeValues = { email: string; password: string; disclaimerAccepted: boolean };

type WelcomeForm = {
  form: UseFormReturn<WelcomeValues>;
  isSendingCode: boolean;
  submitForm: () => Promise<void>;
  /** Resolves to false, with the reason shown in the form, if no code was sent. */
  sendCode: () => Promise<boolean>;
};

const FIELD_ERRORS: Record<string, { field: keyof WelcomeValues; message: string }> = {
  email_taken: { field: 'email', message: 'This e-mail already has an account. Sign in instead.' },
  validation: { field: 'email', message: "That e-mail address doesn't look right." },
  invalid_credentials: { field: 'password', message: "That e-mail and password don't match." },
};

export function useWelcomeForm(mode: WelcomeMode, initialEmail: string): WelcomeForm {
  const services = useServices();
  const { startSession } = useAuthState();
  const form = useForm<WelcomeValues>({
    defaultValues: { email: initialEmail, password: '', disclaimerAccepted: false },
  });

  const [isSendingCode, setIsSendingCode] = useState(false);
  const api = createApiClient(services);

  function showError(error: unknown): void {
    const fieldError = FIELD_ERRORS[getErrorCode(error) ?? ''];
    form.setError(fieldError?.field ?? 'root', {
      message: fieldError?.message ?? describeError(error),
    });
  }

  async function submitCredentials({
    email,
    password,
    disclaimerAccepted,
  }: WelcomeValues): Promise<void> {
    const login = { email: email.trim(), password };
    const timeZone = services.clock.getTimeZone();
    try {
      await startSession(
        await (mode === 'signUp'
          ? signUp(api, { ...login, disclaimerAccepted, timeZone })
          : signIn(api, login)),
      );
    } catch (error) {
      showError(error);
    }
  }

  async function sendCode(): Promise<boolean> {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return false;
    setIsSendingCode(true);
    try {
      await requestCode(api, form.getValues('email').trim());
      return true;
    } catch (error) {
      showError(error);
      return false;
    } finally {
      setIsSendingCode(false);
    }
  }

  return { form, isSendingCode, submitForm: form.handleSubmit(submitCredentials), sendCode };
}
