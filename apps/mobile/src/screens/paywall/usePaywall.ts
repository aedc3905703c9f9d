import { useQuery } from '@tanstack/react-query';

import {
  buyPremium,
  fetchPremiumProduct,
  type PurchaseStatus,
  restorePremium,
} from '@/application/premium/purchases';
import { useAppContext } from '@/hooks/useAppContext';
import { useAsyncOperation } from '@/hooks/useAsyncOperation';

const STORE_REQUESTS = { buy: buyPremium, restore: restorePremium };

type StoreRequest = keyof typeof STORE_REQUESTS;

type Paywall = {
  /** Null while the product loads, and after that failed. */
  displayPrice: string | null;
  isLoadingProduct: boolean;
  pendingRequest: StoreRequest | null;
  /** The result of the latest request, or else of loading the product. */
  status: PurchaseStatus | undefined;
  reloadProduct: () => void;
  sendRequest: (request: StoreRequest) => void;
};

export function usePaywall(onUnlock: () => void): Paywall {
  const appContext = useAppContext();
  const product = useQuery({
    queryKey: ['premiumProduct'],
    queryFn: () => fetchPremiumProduct(appContext),
  });
  const purchase = useAsyncOperation((context, request: StoreRequest) =>
    STORE_REQUESTS[request](context),
  );

  function handleResult(status: PurchaseStatus): void {
    if (status === 'success') {
      onUnlock();
    }
  }

  return {
    displayPrice: product.data?.status === 'success' ? product.data.product.displayPrice : null,
    isLoadingProduct: product.isFetching,
    pendingRequest: purchase.isPending ? purchase.variables : null,
    status: purchase.isError ? 'failed' : (purchase.data ?? product.data?.status),
    reloadProduct: () => {
      purchase.reset();
      void product.refetch();
    },
    sendRequest: request => purchase.mutate(request, { onSuccess: handleResult }),
  };
}
