import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { ManageSubscriptionButton } from '@/features/premium/manage-subscription-button';
import { useAuthState } from '@/hooks/use-auth-state';
import { useAccount } from '@/hooks/use-journal';
import { describeError } from '@/services/api/api-error';

function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { deleteAccount } = useAuthState();
  const { email, tier } = useAccount();
  const [step, setStep] = useState<'explaining' | 'confirming' | 'deleting'>('explaining');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function confirmDeletion(): void {
    setStep('deleting');
    deleteAccount().catch((error: unknown) => {
      setErrorMessage(describeError(error));
      setStep('explaining');
    });
  }

  return (
    <Sheet
      title="Delete your account"
      onClose={onClose}
      footer={<Button label="Continue" variant="danger" onPress={() => setStep('confirming')} />}
    >
      <Text>
        This removes every entry, photo, habit, routine, reading and chat, from Dayleaf and from
        this phone.
      </Text>
      <Banner
        icon="storefront-outline"
        message="A Premium subscription is cancelled separately, in your app store."
      />
      {tier === 'premium' && <ManageSubscriptionButton variant="text" />}
      {errorMessage && <Banner accent="amber" message={errorMessage} />}
      {step !== 'explaining' && (
        <ConfirmDialog
          title="Delete everything?"
          message={`The account ${email} will be gone for good. This can't be undone.`}
          confirmLabel="Delete my account"
          cancelLabel="Keep my account"
          isDestructive
          isLoading={step === 'deleting'}
          onConfirm={confirmDeletion}
          onCancel={onClose}
        />
      )}
    </Sheet>
  );
}

export function DeleteAccountButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Delete account" variant="dangerText" onPress={() => setIsOpen(true)} />
      {isOpen && <DeleteAccountSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
