import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { submitPurchase } from '@/services/api/account';

/** Sends each of the store's receipts to the server, which alone grants Premium. */
export function useEntitlements(): void {
  const { billing } = useServices();
  const { api, stores, sync } = useSession();
  useEffect(
    () =>
      billing.subscribeToEntitlements(async (purchase) => {
        const { tier, premiumUntil, limits } = await submitPurchase(api, purchase);
        stores.journal.getState().updateSnapshot((snapshot) => ({
          ...snapshot,
          account: { ...snapshot.account, tier, premiumUntil, limits },
        }));
        sync.markStale(({ type }) => type === 'account');
      }),
    [billing, api, stores, sync],
  );
}
