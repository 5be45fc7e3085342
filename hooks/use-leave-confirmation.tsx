import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';

import { DiscardChangesDialog } from '@/components/discard-changes-dialog';

type LeaveConfirmation = {
  /** Render this in the screen. */
  dialog: ReactElement | null;
  /** Goes back without asking, after a save or a deletion. */
  leaveScreen: () => void;
};

/** Asks before the back button or a swipe leaves a screen with unsaved changes. */
export function useLeaveConfirmation(hasUnsavedChanges: boolean): LeaveConfirmation {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeaveAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function leaveScreen(): void {
    if (isLeaveAllowed.current) return;
    isLeaveAllowed.current = true;
    navigation.goBack();
  }

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  const dialog = blockedAction && (
    <DiscardChangesDialog
      onDiscard={() => discardChanges(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { dialog, leaveScreen };
}
