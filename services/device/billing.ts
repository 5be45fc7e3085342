import type { Schemas } from '@/types/api';

export type ProductId = Schemas['ProductId'];

/** Prices as the store formats them. `monthlyPriceText` is a yearly price divided by twelve. */
export type Product = { id: ProductId; priceText: string; monthlyPriceText?: string };

export type EntitlementListener = (purchase: Schemas['PurchaseCreate']) => Promise<void>;

/**
 * The app store's billing. `purchase` and `restore` pass each receipt to the entitlement listener,
 * wait for it, and reject if it does. Renewals reach the listener without either call.
 */
export type Billing = {
  /** Empty when the store is unavailable. */
  getProducts: () => Promise<Product[]>;
  purchase: (id: ProductId) => Promise<'purchased' | 'cancelled'>;
  restore: () => Promise<void>;
  /** Returns the unsubscribe function. */
  subscribeToEntitlements: (listener: EntitlementListener) => () => void;
};

function rejectUnavailable(): Promise<never> {
  return Promise.reject(new Error('No store billing adapter is connected'));
}

export const unavailableBilling: Billing = {
  getProducts: async () => [],
  purchase: rejectUnavailable,
  restore: rejectUnavailable,
  subscribeToEntitlements: () => () => undefined,
};
