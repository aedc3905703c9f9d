import type { Billing } from './billing';

/** The `Billing` of a build that has no store binding. It never grants or revokes premium. */
export const unavailableBilling: Billing = {
  getProducts: async () => ({ status: 'unavailable' }),
  buy: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
  isEntitled: async () => ({ status: 'unavailable' }),
};
