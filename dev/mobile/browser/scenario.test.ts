import { parseScenario } from './scenario';

it('returns the default scenario for an empty query string', () => {
  expect(parseScenario('')).toEqual({
    apiUrl: null,
    billingOptions: { delayMs: 0 },
    fontScale: 1,
    hasPhoneInsets: false,
    hasSampleHistory: false,
    initialDraws: [],
    isNotificationPermissionGranted: true,
    isPremiumOwned: false,
    seed: null,
    shouldFailFirstDatabaseOpen: false,
    shouldFailRender: false,
    shouldStallPurchase: false,
  });
});

it.each([
  ['?api=http://127.0.0.1:9000', { apiUrl: 'http://127.0.0.1:9000' }],
  ['?billing=cancel', { billingOptions: { purchaseStatus: 'cancelled' } }],
  ['?billing=fail', { billingOptions: { purchaseStatus: 'failed' } }],
  ['?billing=timeout', { billingOptions: { purchaseStatus: 'timedOut' } }],
  ['?billing=pending', { billingOptions: { purchaseStatus: 'pending' } }],
  ['?billing=offline', { billingOptions: { productsStatus: 'offline' } }],
  ['?billing=unavailable', { billingOptions: { productsStatus: 'unavailable' } }],
  ['?billingDelay=1500', { billingOptions: { delayMs: 1500 } }],
  ['?database=fail', { shouldFailFirstDatabaseOpen: true }],
  ['?draws=15,3', { initialDraws: [15, 3] }],
  ['?fontScale=1.5', { fontScale: 1.5 }],
  ['?insets=phone', { hasPhoneInsets: true }],
  ['?notifications=denied', { isNotificationPermissionGranted: false }],
  ['?premium=owned', { isPremiumOwned: true }],
  ['?purchase=stall', { shouldStallPurchase: true }],
  ['?render=fail', { shouldFailRender: true }],
  ['?seed=0', { seed: 0 }],
])('parses %s', (queryString, expected) => {
  expect(parseScenario(queryString)).toMatchObject(expected);
});

it.each([
  ['billing', 'free'],
  ['billingDelay', '-1'],
  ['draws', 'squat'],
  ['fontScale', '200'],
  ['seed', '1.5'],
  ['api', 'localhost:8000'],
])('throws for %s=%s', (name, value) => {
  expect(() => parseScenario(`?${name}=${value}`)).toThrow(
    `URL parameter ${name} has the invalid value "${value}"`,
  );
});
