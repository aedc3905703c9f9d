import type { Page } from '@playwright/test';

const KEYBOARD_HEIGHT_FRACTION = 0.4;

/** A browser shows no keyboard, so this shrinks the viewport to the area that one leaves free. */
export async function simulateKeyboard(page: Page): Promise<void> {
  const { width, height } = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  await page.setViewportSize({
    width,
    height: Math.round(height * (1 - KEYBOARD_HEIGHT_FRACTION)),
  });
}
