export const PREMIUM_PRODUCT_ID = 'pipstep_premium';

export type Product = {
  id: string;
  /** The price as the store formats it, with its currency. */
  displayPrice: string;
};

export type BillingError = 'failed' | 'timedOut' | 'offline' | 'unavailable';

export type ProductsResult = { status: 'success'; products: Product[] } | { status: BillingError };
export type PurchaseResult = { status: 'success' | 'cancelled' | 'pending' | BillingError };
export type RestoreResult = { status: 'success' | 'nothingToRestore' | 'cancelled' | BillingError };
type EntitlementResult = { status: 'entitled' | 'notEntitled' | BillingError };

/** The store that sells the one non-consumable product. Errors are results; no method rejects. */
export type Billing = {
  getProducts: () => Promise<ProductsResult>;
  buy: (productId: string) => Promise<PurchaseResult>;
  restore: () => Promise<RestoreResult>;
  isEntitled: () => Promise<EntitlementResult>;
};
