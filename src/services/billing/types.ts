import type { Entitlement } from '@/types/device';

export type Period = 'monthly' | 'yearly';

export interface Product {
  id: string;
  period: Period;
  /** Localised, with its currency. */
  price: string;
}

/** What the app needs from a shop. A call that fails rejects, and leaves the entitlement as it was. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<'purchased' | 'cancelled'>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Returns the way to stop listening. */
  on(event: 'entitlementChanged', listener: (entitlement: Entitlement) => void): () => void;
}
