import { defineConfig } from '@playwright/test';
import which from 'which';

import type { GalleryOptions } from './gallery/support/gallery';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 360, height: 640 };

export default defineConfig<GalleryOptions>({
  outputDir: '../.artifacts/playwright/results',
  reporter: [
    ['list'],
    ['html', { outputFolder: '../.artifacts/playwright/report', open: 'never' }],
  ],
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: REGULAR_VIEWPORT,
    deviceScaleFactor: Number(process.env.DEVICE_SCALE_FACTOR ?? 1),
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-domain-reliability',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        // Phones draw text without hinting or subpixel colours. Hinting would change line breaks.
        '--font-render-hinting=none',
        '--disable-lcd-text',
      ],
    },
  },
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'benchmark', testDir: 'benchmark' },
    { name: 'gallery-regular', testDir: 'gallery', use: { variantName: '390x844' } },
    {
      name: 'gallery-small',
      testDir: 'gallery',
      use: { variantName: '360x640', viewport: SMALL_VIEWPORT },
    },
    {
      name: 'gallery-large-text',
      testDir: 'gallery',
      use: { variantName: '390x844-large-text', fontScale: 2, colorSchemes: ['light'] },
    },
  ],
  webServer: {
    command: `npx sirv dev/mobile/dist --host 127.0.0.1 --port ${PREVIEW_PORT} --quiet`,
    cwd: '..',
    url: PREVIEW_URL,
  },
});
