import { createTestContext } from '@test/testContext';

import { buyPremium, refreshEntitlement } from './purchases';

async function createPremiumContext() {
  const context = await createTestContext();
  await buyPremium(context);
  return context;
}

it('unlocks all 96 exercises after a purchase', async () => {
  const { store } = await createPremiumContext();

  expect(store.getState().catalog.playableExercises).toHaveLength(96);
});

it.each(['offline', 'timedOut', 'failed', 'unavailable'] as const)(
  'keeps premium when the entitlement check returns %s',
  async status => {
    const context = await createPremiumContext();
    context.services.billing.entitlementError = status;

    await refreshEntitlement(context);

    expect(context.store.getState().catalog.isPremium).toBe(true);
  },
);

it('removes premium when the store answers notEntitled', async () => {
  const context = await createPremiumContext();
  context.services.billing.setOwned(false);

  await refreshEntitlement(context);

  expect(context.store.getState().catalog.isPremium).toBe(false);
});

it('grants premium when a pending purchase has completed', async () => {
  const context = await createTestContext();
  context.services.billing.setOwned(true);

  await refreshEntitlement(context);

  expect(context.store.getState().catalog.isPremium).toBe(true);
});

it('keeps a purchase made while an entitlement check was in flight', async () => {
  const context = await createTestContext();
  context.services.billing.isEntitled = async () => {
    await buyPremium(context);
    return { status: 'notEntitled' };
  };

  await refreshEntitlement(context);

  expect(context.store.getState().catalog.isPremium).toBe(true);
});

it.each([
  ['failed', 1],
  ['timedOut', 1],
  ['cancelled', 0],
  ['offline', 0],
] as const)('reports a purchase with status %s %i time(s)', async (status, expectedCount) => {
  const context = await createTestContext();
  context.services.billing.purchaseStatus = status;

  await buyPremium(context);

  expect(context.services.crashReporter.errors).toHaveLength(expectedCount);
});
