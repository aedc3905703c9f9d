import type { AppContext } from '@/application/appContext';
import { loadCatalog } from '@/application/storedState';
import { updateProfile } from '@/data/progressQueries';
import {
  type Billing,
  type BillingError,
  PREMIUM_PRODUCT_ID,
  type Product,
  type PurchaseResult,
  type RestoreResult,
} from '@/services/billing/billing';

export type PremiumProductResult =
  { status: 'success'; product: Product } | { status: BillingError };

export type PurchaseStatus = PurchaseResult['status'] | RestoreResult['status'];

/** Reports store faults. Being offline, cancelling and having no store are not faults. */
function reportFailure(context: AppContext, methodName: keyof Billing, status: string): void {
  if (status === 'failed' || status === 'timedOut') {
    context.services.crashReporter.recordError(
      new Error(`Billing.${methodName} returned status "${status}"`),
    );
  }
}

function savePremium({ database, store }: AppContext, premium: boolean): void {
  updateProfile(database, { premium });
  store.setState({ catalog: loadCatalog(database) });
}

function applyPurchaseStatus(
  context: AppContext,
  methodName: keyof Billing,
  status: PurchaseStatus,
): void {
  reportFailure(context, methodName, status);
  if (status === 'success') {
    savePremium(context, true);
  }
}

export async function fetchPremiumProduct(context: AppContext): Promise<PremiumProductResult> {
  const result = await context.services.billing.getProducts();
  reportFailure(context, 'getProducts', result.status);
  if (result.status !== 'success') {
    return result;
  }
  const product = result.products.find(({ id }) => id === PREMIUM_PRODUCT_ID);
  return product ? { status: 'success', product } : { status: 'unavailable' };
}

export async function buyPremium(context: AppContext): Promise<PurchaseStatus> {
  const { status } = await context.services.billing.buy(PREMIUM_PRODUCT_ID);
  applyPurchaseStatus(context, 'buy', status);
  return status;
}

export async function restorePremium(context: AppContext): Promise<PurchaseStatus> {
  const { status } = await context.services.billing.restore();
  applyPurchaseStatus(context, 'restore', status);
  return status;
}

/** Only a definite answer changes the entitlement; an error never does. */
export async function refreshEntitlement(context: AppContext): Promise<void> {
  // Read before the request, so that a stale "notEntitled" cannot undo a purchase made meanwhile.
  const wasPremium = context.store.getState().catalog.isPremium;
  const { status } = await context.services.billing.isEntitled();
  reportFailure(context, 'isEntitled', status);
  if (status === 'entitled' && !wasPremium) {
    savePremium(context, true);
  } else if (status === 'notEntitled' && wasPremium) {
    savePremium(context, false);
  }
}
