import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { ListRow } from '@/components/list-row';
import { useAuthState } from '@/hooks/use-auth-state';
import { useSession } from '@/hooks/use-session';
import { formatCount } from '@/utils/numbers';

export function SignOutRow(): ReactElement {
  const { signOut } = useAuthState();
  const unsentCount = useStore(
    useSession().stores.journal,
    ({ queue, rejected }) => queue.length + rejected.length,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const message =
    unsentCount === 0
      ? 'Your journal stays in your account. Reminders stop on this phone.'
      : `You have ${formatCount(unsentCount, 'unsent change')}. Unsent changes wait on this phone, and reach your account only when you sign in here again.`;
  return (
    <>
      <ListRow
        icon="log-out"
        accent="indigo"
        title="Sign out"
        accessory={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Sign out?"
          message={message}
          confirmLabel={unsentCount === 0 ? 'Yes, sign out' : 'Sign out anyway'}
          onConfirm={signOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
