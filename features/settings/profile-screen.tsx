import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { NameField } from '@/features/settings/name-field';
import { PasswordSheet } from '@/features/settings/password-sheet';
import { useAccount } from '@/hooks/use-journal';
import { useLeaveConfirmation } from '@/hooks/use-leave-confirmation';
import { useSession } from '@/hooks/use-session';

export function ProfileScreen(): ReactElement {
  const { sync } = useSession();
  const account = useAccount();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { displayName: account.displayName },
  });
  const { dialog, leaveScreen } = useLeaveConfirmation(formState.isDirty);
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  const passwordTitle = account.hasPassword ? 'Change password' : 'Set a password';

  const submitForm = handleSubmit(({ displayName }) => {
    sync.enqueue({ type: 'updateAccount', changes: { displayName: displayName.trim() } });
    leaveScreen();
  });

  return (
    <ScrollScreen
      header={<ScreenHeader title="Profile" />}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <NameField control={control} />
      <ListGroup>
        <ListRow icon="mail" accent="blue" title="E-mail" description={account.email} />
        <ListRow
          icon="key"
          accent="amber"
          title={passwordTitle}
          onPress={() => setIsChangingPassword(true)}
        />
      </ListGroup>
      {isChangingPassword && (
        <PasswordSheet
          title={passwordTitle}
          hasPassword={account.hasPassword}
          onClose={() => setIsChangingPassword(false)}
        />
      )}
      {dialog}
    </ScrollScreen>
  );
}
