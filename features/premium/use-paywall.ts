import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import { ApiError, getErrorCode } from '@/services/api/api-error';
import type { Product, ProductId } from '@/services/device/billing';

type Paywall = {
  /** Null while loading, and empty when the store is unavailable. */
  products: Product[] | null;
  isBusy: boolean;
  /** How the last attempt ended. It matters only while the account is still free. */
  notice: string | null;
  reloadProducts: () => void;
  purchaseProduct: (id: ProductId) => Promise<void>;
  restorePurchase: () => Promise<void>;
};

const PURCHASE_NOTICES = {
  purchased: 'The store is still confirming your purchase.',
  cancelled: "Purchase cancelled. You haven't been charged.",
};

const REFUSAL_NOTICES: Record<string, string> = {
  invalid_receipt: "The store's receipt couldn't be confirmed.",
  receipt_in_use: 'That subscription belongs to another Dayleaf account.',
};

function describeFailure(error: unknown): string {
  if (!(error instanceof ApiError)) return "The store couldn't complete that. Please try again.";
  return (
    REFUSAL_NOTICES[getErrorCode(error) ?? ''] ??
    "Your purchase hasn't reached Dayleaf yet. Check your connection, then tap Restore purchase."
  );
}

export function usePaywall(): Paywall {
  const { billing } = useServices();
  const [products, setProducts] = useState<Product[] | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [notice, setNotice] = useState<string | null>(null);

  useEffect(() => {
    if (products === null) billing.getProducts().then(setProducts, () => setProducts([]));
  }, [billing, products]);

  async function runAttempt(attempt: () => Promise<string>): Promise<void> {
    setIsBusy(true);
    setNotice(null);
    setNotice(await attempt().catch(describeFailure));
    setIsBusy(false);
  }

  return {
    products,
    isBusy,
    notice,
    reloadProducts: () => setProducts(null),
    purchaseProduct: (id) => runAttempt(async () => PURCHASE_NOTICES[await billing.purchase(id)]),
    restorePurchase: () =>
      runAttempt(() => billing.restore().then(() => 'No active subscription was found.')),
  };
}
