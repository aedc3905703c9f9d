import type { Page } from '@playwright/test';

/** A Friday. */
export const START_TIME = Date.parse('2027-01-08T09:41:00Z');

/** Below the timeouts of toasts and requests, and above the duration of any animation. */
const MAX_TIMEOUT_MS = 3000;

/** Runs in the page. A timeout with a delay above `maxDelayMs` never fires. */
export function dropLongTimeouts(maxDelayMs: number): void {
  const scheduleTimeout = window.setTimeout.bind(window);
  Object.assign(window, {
    setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]): number =>
      delayMs > maxDelayMs ? 0 : scheduleTimeout(handler, delayMs, ...args),
  });
}

/**
 * Fixes the date and drops long timeouts, so that a countdown, a toast or a pending request stays
 * on screen however long its capture takes. Animations and intervals still run.
 */
export async function installClock(page: Page): Promise<void> {
  await page.clock.setFixedTime(START_TIME);
  await page.addInitScript(dropLongTimeouts, MAX_TIMEOUT_MS);
}

export async function advanceClock(page: Page, durationSec: number): Promise<void> {
  const now = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(now + durationSec * 1000);
}
