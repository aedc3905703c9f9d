import { type Page, test } from '@playwright/test';

/** The URL parameters that `dev/mobile/browser/scenario.ts` defines. */
export type ScenarioParameters = Record<string, string>;

/** `api` defaults to a path on the preview's own server, which answers 404 unless it is routed. */
export async function openPreview(page: Page, parameters: ScenarioParameters = {}): Promise<void> {
  const api = `${test.info().project.use.baseURL}/api`;
  await page.goto(`/?${new URLSearchParams({ api, seed: '1', ...parameters })}`);
}
