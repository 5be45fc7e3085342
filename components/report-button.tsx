import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { IconButton } from '@/components/icon-button';
import { useToast } from '@/hooks/use-toast';
import { describeError } from '@/services/api/api-error';

type Props = {
  subject: 'reply' | 'reading';
  variant: 'outlined' | 'plain';
  sendReport: () => Promise<unknown>;
};

/** Lets the user flag text that the assistant wrote. */
export function ReportButton({ subject, variant, sendReport }: Props): ReactElement {
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmReport(): Promise<void> {
    setIsConfirming(false);
    const message = await sendReport().then(
      () => 'Reported. Thank you for telling us.',
      describeError,
    );
    showToast({ message });
  }

  return (
    <>
      <IconButton
        icon="flag-outline"
        iconSize={variant === 'plain' ? 15 : undefined}
        label={`Report this ${subject}`}
        variant={variant}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Report this ${subject}?`}
          message="If it felt unkind, unsafe or simply off, this marks it for the Dayleaf team."
          confirmLabel="Report"
          onConfirm={confirmReport}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
