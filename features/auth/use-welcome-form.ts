import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAuthState } from '@/hooks/use-auth-state';
import { useServices } from '@/hooks/use-services';
import { describeError, getErrorCode } from '@/services/api/api-error';
import { signIn, signUp } from '@/services/api/auth';
import { createApiClient } from '@/services/api/client';

export type WelcomeMode = 'signUp' | 'signIn';

type WelcomeValues = { email: string; password: string; disclaimerAccepted: boolean };

type WelcomeForm = { form: UseFormReturn<WelcomeValues>; submitForm: () => Promise<void> };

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

  async function authenticate({
    email,
    password,
    disclaimerAccepted,
  }: WelcomeValues): Promise<void> {
    const api = createApiClient(services);
    const login = { email: email.trim(), password };
    const timeZone = services.clock.getTimeZone();
    try {
      await startSession(
        await (mode === 'signUp'
          ? signUp(api, { ...login, disclaimerAccepted, timeZone })
          : signIn(api, login)),
      );
    } catch (error) {
      const fieldError = FIELD_ERRORS[getErrorCode(error) ?? ''];
      form.setError(fieldError?.field ?? 'root', {
        message: fieldError?.message ?? describeError(error),
      });
    }
  }

  return { form, submitForm: form.handleSubmit(authenticate) };
}
