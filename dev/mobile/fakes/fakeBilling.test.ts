import { PREMIUM_PRODUCT_ID } from '@/services/billing/billing';
import { createMemoryKeyValueStorage } from '@test/fakes/memoryKeyValueStorage';

import { createFakeBilling } from './fakeBilling';

it('offers the premium product at $7.99', async () => {
  const billing = createFakeBilling(createMemoryKeyValueStorage());

  expect(await billing.getProducts()).toEqual({
    status: 'success',
    products: [{ id: 'pipstep_premium', displayPrice: '$7.99' }],
  });
});

it('keeps a purchase across instances that share a storage', async () => {
  const storage = createMemoryKeyValueStorage();

  await createFakeBilling(storage).buy(PREMIUM_PRODUCT_ID);

  expect(await createFakeBilling(storage).isEntitled()).toEqual({ status: 'entitled' });
});

it.each(['cancelled', 'pending', 'failed', 'timedOut', 'offline', 'unavailable'] as const)(
  'grants no entitlement when purchaseStatus is %s',
  async purchaseStatus => {
    const billing = createFakeBilling(createMemoryKeyValueStorage(), { purchaseStatus });

    expect(await billing.buy(PREMIUM_PRODUCT_ID)).toEqual({ status: purchaseStatus });
    expect(await billing.isEntitled()).toEqual({ status: 'notEntitled' });
  },
);

it('has nothing to restore before a purchase', async () => {
  const billing = createFakeBilling(createMemoryKeyValueStorage());

  expect(await billing.restore()).toEqual({ status: 'nothingToRestore' });
});

it('restores an owned product', async () => {
  const billing = createFakeBilling(createMemoryKeyValueStorage());
  billing.setOwned(true);

  expect(await billing.restore()).toEqual({ status: 'success' });
});
