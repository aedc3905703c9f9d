import * as z from 'zod/mini';

import type { BillingError } from '@/services/billing/billing';

import type { FakeBillingOptions } from '../fakes/fakeBilling';

function createOutageOptions(error: BillingError): Partial<FakeBillingOptions> {
  return {
    productsStatus: error,
    purchaseStatus: error,
    restoreStatus: error,
    entitlementError: error,
  };
}

const BILLING_SCENARIOS = {
  success: {},
  cancel: { purchaseStatus: 'cancelled', restoreStatus: 'cancelled' },
  fail: { purchaseStatus: 'failed', restoreStatus: 'failed' },
  timeout: { purchaseStatus: 'timedOut', restoreStatus: 'timedOut' },
  pending: { purchaseStatus: 'pending' },
  offline: createOutageOptions('offline'),
  unavailable: createOutageOptions('unavailable'),
} satisfies Record<string, Partial<FakeBillingOptions>>;

type BillingScenarioName = keyof typeof BILLING_SCENARIOS;

const integerSchema = z.pipe(z.coerce.number(), z.int());

const parametersSchema = z.object({
  api: z.optional(z.url({ protocol: /^https?$/ })),
  billing: z.optional(z.enum(Object.keys(BILLING_SCENARIOS) as BillingScenarioName[])),
  billingDelay: z.optional(integerSchema.check(z.nonnegative())),
  database: z.optional(z.literal('fail')),
  draws: z.optional(z.string().check(z.regex(/^\d{1,9}(,\d{1,9})*$/))),
  fontScale: z.optional(z.coerce.number().check(z.gte(1), z.lte(3))),
  history: z.optional(z.literal('sample')),
  insets: z.optional(z.literal('phone')),
  notifications: z.optional(z.literal('denied')),
  premium: z.optional(z.literal('owned')),
  purchase: z.optional(z.literal('stall')),
  render: z.optional(z.literal('fail')),
  seed: z.optional(integerSchema),
});

export type Scenario = {
  apiUrl: string | null;
  billingOptions: Partial<FakeBillingOptions>;
  fontScale: number;
  hasPhoneInsets: boolean;
  hasSampleHistory: boolean;
  /** The first values of the random source. A roll draws an exercise index, then a face index. */
  initialDraws: number[];
  isNotificationPermissionGranted: boolean;
  isPremiumOwned: boolean;
  seed: number | null;
  shouldFailFirstDatabaseOpen: boolean;
  shouldFailRender: boolean;
  shouldStallPurchase: boolean;
};

/** Reads the preview's scenario from a URL query string. Throws if a value is invalid. */
export function parseScenario(queryString: string): Scenario {
  const searchParams = new URLSearchParams(queryString);
  const { data: parameters, error } = parametersSchema.safeParse(Object.fromEntries(searchParams));
  if (error) {
    const name = String(error.issues[0]?.path[0]);
    throw new Error(`URL parameter ${name} has the invalid value "${searchParams.get(name)}"`);
  }

  return {
    apiUrl: parameters.api ?? null,
    billingOptions: {
      ...BILLING_SCENARIOS[parameters.billing ?? 'success'],
      delayMs: parameters.billingDelay ?? 0,
    },
    fontScale: parameters.fontScale ?? 1,
    hasPhoneInsets: parameters.insets === 'phone',
    hasSampleHistory: parameters.history === 'sample',
    initialDraws: parameters.draws?.split(',').map(Number) ?? [],
    isNotificationPermissionGranted: parameters.notifications !== 'denied',
    isPremiumOwned: parameters.premium === 'owned',
    seed: parameters.seed ?? null,
    shouldFailFirstDatabaseOpen: parameters.database === 'fail',
    shouldFailRender: parameters.render === 'fail',
    shouldStallPurchase: parameters.purchase === 'stall',
  };
}
