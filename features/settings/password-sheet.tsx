import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormSubmit } from '@/components/form-submit';
import { NewPasswordField, PasswordField } from '@/components/password-field';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useSession } from '@/hooks/use-session';
import { useToast } from '@/hooks/use-toast';
import { changePassword } from '@/services/api/account';
import { describeError, getErrorCode } from '@/services/api/api-error';

type Props = { title: string; hasPassword: boolean; onClose: () => void };

export function PasswordSheet({ title, hasPassword, onClose }: Props): ReactElement {
  const { api, sync } = useSession();
  const showToast = useToast();
  const { control, setError, setFocus, handleSubmit } = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const submitForm = handleSubmit(async ({ currentPassword, newPassword }) => {
    try {
      await changePassword(api, { currentPassword: currentPassword || undefined, newPassword });
      sync.markStale(({ type }) => type === 'account');
      showToast({ message: 'Password saved' });
      onClose();
    } catch (error) {
      if (getErrorCode(error) === 'wrong_password')
        setError('currentPassword', {
          message:
            "That isn't your current password. If it's slipped your mind, sign out and use a code.",
        });
      else setError('root', { message: describeError(error) });
    }
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<FormSubmit control={control} label="Save password" onPress={submitForm} />}
    >
      {hasPassword && (
        <PasswordField
          control={control}
          name="currentPassword"
          label="Current password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
      )}
      <NewPasswordField
        control={control}
        name="newPassword"
        label="New password"
        onSubmitEditing={submitForm}
      />
      <Text variant="small" color="textMuted">
        Your other phones will be signed out.
      </Text>
    </Sheet>
  );
}
