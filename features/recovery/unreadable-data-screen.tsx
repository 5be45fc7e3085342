import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { RecoveryScreen } from '@/features/recovery/recovery-screen';
import { useAuthState } from '@/hooks/use-auth-state';

export function UnreadableDataScreen(): ReactElement {
  const { restoreSession, discardUnreadableData } = useAuthState();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <RecoveryScreen
      title="Couldn't open your journal"
      message="Dayleaf can't read what it saved on this phone, and has left it untouched. Freeing some space or restarting the phone usually helps."
    >
      <Button label="Try again" onPress={restoreSession} />
      <Button
        label="Continue without it"
        variant="mutedText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Clear this phone's copy?"
          message="Everything that has synced stays in your account. Changes that hadn't been sent yet will be gone."
          confirmLabel="Clear and continue"
          isDestructive
          onConfirm={discardUnreadableData}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </RecoveryScreen>
  );
}
