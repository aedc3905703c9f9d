import { screen } from '@testing-library/react-native';

import { buyPremium } from '@/application/premium/purchases';
import { unavailableBilling } from '@/services/billing/unavailableBilling';
import type { FakeBilling } from '@dev/mobile/fakes/fakeBilling';
import { getButton, pressButtons, renderApp } from '@test/renderApp';
import { createTestContext } from '@test/testContext';

async function openPaywall(billingOverrides: Partial<FakeBilling> = {}) {
  const context = await createTestContext();
  Object.assign(context.services.billing, billingOverrides);
  await renderApp(context);
  await pressButtons('Settings', /Pipstep Premium/);
  return context;
}

it('counts its benefits from the catalog', async () => {
  await openPaywall();

  expect(screen.getByText('36 more exercises')).toBeOnTheScreen();
  expect(screen.getByText('6 more curated sets')).toBeOnTheScreen();
});

it('shows a busy Buy button while the price loads', async () => {
  await openPaywall({ delayMs: 5000 });

  expect(getButton('Buy')).toBeBusy();
});

it('returns to the set, unlocked, after a purchase', async () => {
  await renderApp(await createTestContext());

  await pressButtons('Sets', /HIIT Ten/, 'Unlock with Premium', 'Buy · $7.99 once');

  expect(getButton('Start')).toBeEnabled();
});

it.each([
  ['failed', /The store couldn't complete that/],
  ['timedOut', /The store took too long/],
  ['offline', "You're offline – try later"],
  ['pending', /waiting for approval/],
] as const)('explains a purchase with status %s inline', async (purchaseStatus, expectedText) => {
  await openPaywall({ purchaseStatus });

  await pressButtons(/^Buy/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows no error after a cancelled purchase', async () => {
  await openPaywall({ purchaseStatus: 'cancelled' });

  await pressButtons(/^Buy/);

  expect(screen.queryByRole('alert')).toBeNull();
  expect(getButton(/^Buy/)).toBeEnabled();
});

it('says that purchases are unavailable with the production billing', async () => {
  await openPaywall(unavailableBilling);

  expect(screen.getByText(/Purchases aren't available/)).toBeOnTheScreen();
  expect(getButton('Buy')).toBeDisabled();
});

it('loads the price on Retry after being offline', async () => {
  const { services } = await openPaywall({ productsStatus: 'offline' });
  services.billing.productsStatus = 'success';

  await pressButtons('Retry');

  expect(getButton('Buy · $7.99 once')).toBeEnabled();
});

it('restores a purchase made on another device', async () => {
  const { services } = await openPaywall();
  services.billing.setOwned(true);

  await pressButtons('Restore');

  expect(getButton(/Pipstep Premium/)).toHaveTextContent(/Unlocked/);
});

it('says when there is nothing to restore', async () => {
  await renderApp(await createTestContext());

  await pressButtons('Settings', 'Restore purchase');

  expect(screen.getByText(/No earlier purchase was found/)).toBeOnTheScreen();
});

it('keeps premium at an offline launch', async () => {
  const context = await createTestContext();
  await buyPremium(context);
  context.services.billing.entitlementError = 'offline';
  await renderApp(context);

  await pressButtons('Sets', /HIIT Ten/);

  expect(getButton('Start')).toBeEnabled();
});
