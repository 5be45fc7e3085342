import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/confirm-dialog';

type Props = { onDiscard: () => void; onCancel: () => void };

export function DiscardChangesDialog({ onDiscard, onCancel }: Props): ReactElement {
  return (
    <ConfirmDialog
      title="Leave without saving?"
      message="Your changes here haven't been saved yet."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
