import type { Billing, EntitlementListener, Product } from '@/services/device/billing';
import type { Services } from '@/services/services';

type SandboxBilling = Billing & {
  /** `cancelled`, `failed` or `unavailable`. Anything else grants the purchase. */
  outcome: string | null;
};

const PURCHASE_KEY = 'sandbox.purchase';

const PRODUCTS: Product[] = [
  { id: 'premium_monthly', priceText: '$4.99' },
  { id: 'premium_yearly', priceText: '$29.99', monthlyPriceText: '$2.50' },
];

/** A store that charges nothing. Only the dev server accepts its receipts. */
export function createSandboxBilling(
  { storage, generateId }: Pick<Services, 'storage' | 'generateId'>,
  outcome: string | null = null,
): SandboxBilling {
  let listener: EntitlementListener | null = null;

  const billing: SandboxBilling = {
    outcome,

    getProducts: async () => (billing.outcome === 'unavailable' ? [] : PRODUCTS),

    async purchase(productId) {
      if (billing.outcome === 'cancelled') return 'cancelled';
      if (billing.outcome === 'failed') throw new Error('The sandbox outcome is "failed"');
      await storage.setItem(
        PURCHASE_KEY,
        JSON.stringify({ productId, receipt: `sandbox:${generateId()}` }),
      );
      await billing.restore();
      return 'purchased';
    },

    async restore() {
      const purchase = await storage.getItem(PURCHASE_KEY);
      if (purchase !== null) await listener?.(JSON.parse(purchase));
    },

    subscribeToEntitlements(nextListener) {
      listener = nextListener;
      return () => (listener = null);
    },
  };
  return billing;
}
