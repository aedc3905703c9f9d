import {
  type Billing,
  type BillingError,
  PREMIUM_PRODUCT_ID,
  type Product,
  type ProductsResult,
  type PurchaseResult,
  type RestoreResult,
} from '@/services/billing/billing';
import type { KeyValueStorage } from '@/services/storage/storage';

const PURCHASE_KEY = 'purchase';
const PREMIUM_PRODUCT: Product = { id: PREMIUM_PRODUCT_ID, displayPrice: '$7.99' };

export type FakeBillingOptions = {
  productsStatus: ProductsResult['status'];
  purchaseStatus: PurchaseResult['status'];
  /** When null, `restore` answers from the stored purchase. */
  restoreStatus: RestoreResult['status'] | null;
  /** When null, `isEntitled` answers from the stored purchase. */
  entitlementError: BillingError | null;
  delayMs: number;
};

/** Each option is also a writable property, read when a method responds. */
export type FakeBilling = Billing &
  FakeBillingOptions & {
    /** Simulates a purchase on another device (true) or a refund (false). */
    setOwned: (isOwned: boolean) => void;
  };

/** `storage` holds the purchase. It must not be the app's storage, which "Erase all data" clears. */
export function createFakeBilling(
  storage: KeyValueStorage,
  options: Partial<FakeBillingOptions> = {},
): FakeBilling {
  const hasPurchase = (): boolean => storage.getString(PURCHASE_KEY) === PREMIUM_PRODUCT_ID;

  async function waitForDelay(): Promise<void> {
    if (billing.delayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, billing.delayMs));
    }
  }

  const billing: FakeBilling = {
    productsStatus: 'success',
    purchaseStatus: 'success',
    restoreStatus: null,
    entitlementError: null,
    delayMs: 0,
    ...options,

    setOwned: isOwned => storage.set(PURCHASE_KEY, isOwned ? PREMIUM_PRODUCT_ID : ''),

    getProducts: async () => {
      await waitForDelay();
      const status = billing.productsStatus;
      return status === 'success' ? { status, products: [PREMIUM_PRODUCT] } : { status };
    },

    buy: async productId => {
      await waitForDelay();
      const status = productId === PREMIUM_PRODUCT_ID ? billing.purchaseStatus : 'failed';
      if (status === 'success') {
        billing.setOwned(true);
      }
      return { status };
    },

    restore: async () => {
      await waitForDelay();
      const status = billing.restoreStatus ?? (hasPurchase() ? 'success' : 'nothingToRestore');
      if (status === 'success') {
        billing.setOwned(true);
      }
      return { status };
    },

    isEntitled: async () => {
      await waitForDelay();
      return { status: billing.entitlementError ?? (hasPurchase() ? 'entitled' : 'notEntitled') };
    },
  };
  return billing;
}
