import path from 'node:path';

import { expect, type Locator, test as base } from '@playwright/test';

import { getText } from '../../support/locators';
import { openPreview, type ScenarioParameters } from '../../support/preview';
import { routeCatalog } from './apiRoutes';
import { installClock } from './clock';
import { listControlViolations } from './controlAudit';
import { listLayoutViolations } from './layoutAudit';
import { waitUntilSettled } from './waitUntilSettled';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../.artifacts/screenshots');

export type GalleryOptions = {
  variantName: string;
  fontScale: number;
  colorSchemes: ('light' | 'dark')[];
};

type GalleryFixtures = {
  /** Opens the preview with phone insets and the variant's font scale. */
  openApp: (parameters?: ScenarioParameters) => Promise<void>;
  /** Waits for the text or element `expected`, saves the screen in each scheme and audits it. */
  captureState: (stateName: string, expected: string | RegExp | Locator) => Promise<void>;
};

export const test = base.extend<GalleryOptions & GalleryFixtures>({
  variantName: ['default', { option: true }],
  fontScale: [1, { option: true }],
  colorSchemes: [['light', 'dark'], { option: true }],

  page: async ({ page }, provide) => {
    await installClock(page);
    await routeCatalog(page);
    await provide(page);
  },

  openApp: ({ page, fontScale }, provide) =>
    provide(parameters =>
      openPreview(page, { insets: 'phone', fontScale: String(fontScale), ...parameters }),
    ),

  captureState: async ({ page, variantName, colorSchemes }, provide) => {
    const schemeOrder = [...colorSchemes];
    await provide(async (stateName, expected) => {
      const isText = typeof expected === 'string' || expected instanceof RegExp;
      const expectedElement = (isText ? getText(page, expected) : expected).first();
      await expect(expectedElement).toBeVisible();
      await waitUntilSettled(page);
      await expectedElement.scrollIntoViewIfNeeded();

      for (const colorScheme of schemeOrder) {
        await page.emulateMedia({ colorScheme });
        await waitUntilSettled(page);
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, `${variantName}-${colorScheme}`, `${stateName}.png`),
        });
      }
      // The next state starts in the current scheme, which saves one theme change.
      schemeOrder.reverse();

      await expect(expectedElement).toBeInViewport();
      expect.soft(await listControlViolations(page), `controls of ${stateName}`).toEqual([]);
      expect.soft(await listLayoutViolations(page), `layout of ${stateName}`).toEqual([]);
    });
  },
});
