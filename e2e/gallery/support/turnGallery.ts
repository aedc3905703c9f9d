import { expect, type Locator } from '@playwright/test';

import { getButton, getLabelledElement } from '../../support/locators';
import { test as base } from './gallery';

type TurnFixtures = {
  /** Like `captureState`. At the normal font scale the name, amount and Done must be in view. */
  captureTurn: (stateName: string, expected: string | RegExp | Locator) => Promise<void>;
};

export const test = base.extend<TurnFixtures>({
  captureTurn: ({ page, fontScale, captureState }, provide) =>
    provide(async (stateName, expected) => {
      await captureState(stateName, expected);
      if (fontScale !== 1) {
        return;
      }
      const name = page.getByRole('heading').last();
      const amount = page.getByRole('timer').or(getLabelledElement(page, /^\d+ reps?$/));
      for (const element of [name, amount, getButton(page, /^Done/)]) {
        await expect
          .soft(element, `turn of ${stateName}`)
          .toBeInViewport({ ratio: 1, timeout: 2000 });
      }
    }),
});
