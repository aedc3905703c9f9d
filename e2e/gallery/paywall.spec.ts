import type { Page } from '@playwright/test';

import { getBusyButton } from '../support/locators';
import { pressButtons } from '../support/navigation';
import { test } from './support/gallery';

const BUY_LABEL = 'Buy · $7.99 once';

const PURCHASE_RESULTS = {
  fail: /^The store couldn't complete that/,
  timeout: /^The store took too long/,
  pending: /^Your purchase is waiting for approval/,
};

const STORE_OUTAGES = {
  offline: /^You're offline/,
  unavailable: /^Purchases aren't available/,
};

async function openPaywall(page: Page): Promise<void> {
  await pressButtons(page, 'Settings', /^Pipstep Premium/);
}

test('purchase', async ({ page, openApp, captureState }) => {
  await openApp();
  await openPaywall(page);
  await captureState('paywall-ready', BUY_LABEL);
  await pressButtons(page, 'Restore');
  await captureState('paywall-nothing-to-restore', /^No earlier purchase was found/);
  await pressButtons(page, BUY_LABEL);
  await captureState('paywall-toast-unlocked', 'Premium is unlocked. Thank you!');
});

test('owned', async ({ page, openApp, captureState }) => {
  await openApp({ premium: 'owned' });
  await openPaywall(page);
  await captureState('paywall-owned', "It's all yours");
});

test('loading', async ({ page, openApp, captureState }) => {
  await openApp({ billingDelay: '60000' });
  await openPaywall(page);
  await captureState('paywall-loading', 'Buy');
});

test('buying', async ({ page, openApp, captureState }) => {
  await openApp({ purchase: 'stall' });
  await openPaywall(page);
  await pressButtons(page, BUY_LABEL);
  await captureState('paywall-buying', getBusyButton(page, BUY_LABEL));
});

for (const [billing, expectedText] of Object.entries(PURCHASE_RESULTS)) {
  test(`purchase with billing=${billing}`, async ({ page, openApp, captureState }) => {
    await openApp({ billing });
    await openPaywall(page);
    await pressButtons(page, BUY_LABEL);
    await captureState(`paywall-${billing}`, expectedText);
  });
}

for (const [billing, expectedText] of Object.entries(STORE_OUTAGES)) {
  test(`product with billing=${billing}`, async ({ page, openApp, captureState }) => {
    await openApp({ billing });
    await openPaywall(page);
    await captureState(`paywall-${billing}`, expectedText);
  });
}
