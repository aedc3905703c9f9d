import { PREMIUM_PRODUCT_ID } from './billing';
import { unavailableBilling } from './unavailableBilling';

it.each(['getProducts', 'buy', 'restore', 'isEntitled'] as const)(
  'resolves %s with the status unavailable',
  async method => {
    expect(await unavailableBilling[method](PREMIUM_PRODUCT_ID)).toEqual({ status: 'unavailable' });
  },
);
