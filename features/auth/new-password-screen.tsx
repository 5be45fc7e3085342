import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/button';
import { FormSubmit } from '@/components/form-submit';
import { NewPasswordField } from '@/components/password-field';
import { ScreenIntroduction } from '@/components/screen-introduction';
import { ScrollScreen } from '@/components/scroll-screen';
import type { AuthScreenProps } from '@/features/auth/auth-routes';
import { useAuthState } from '@/hooks/use-auth-state';
import { useServices } from '@/hooks/use-services';
import { changePassword } from '@/services/api/account';
import { describeError } from '@/services/api/api-error';
import { createApiClient } from '@/services/api/client';

export function NewPasswordScreen({ route }: AuthScreenProps<'NewPassword'>): ReactElement {
  const { credentials } = route.params;
  const services = useServices();
  const { startSession } = useAuthState();
  const { control, setError, handleSubmit } = useForm({ defaultValues: { newPassword: '' } });
  const showError = (error: unknown): void => setError('root', { message: describeError(error) });
  const openJournal = (): Promise<void> => startSession(credentials).catch(showError);
  const submitForm = handleSubmit((values) =>
    changePassword(createApiClient(services, credentials), values).then(openJournal, showError),
  );

  return (
    <ScrollScreen
      footer={
        <>
          <FormSubmit control={control} label="Save password" onPress={submitForm} />
          <Button label="Not now" variant="text" onPress={openJournal} />
        </>
      }
    >
      <ScreenIntroduction
        title="Choose a new password"
        message={
          credentials.user.hasPassword
            ? "You're signed in. A new password signs out your other phones."
            : 'Your e-mail is confirmed. To keep the account yours alone, any earlier password and sign-ins have ended. Choose a password, or keep using e-mailed codes.'
        }
      />
      <NewPasswordField
        control={control}
        name="newPassword"
        label="New password"
        onSubmitEditing={submitForm}
      />
    </ScrollScreen>
  );
}
