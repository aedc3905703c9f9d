import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, getCheckbox } from './locators';
import { pressButtons } from './navigation';

const LONG_PRESS_DURATION_MS = 600;
const GESTURE_STEP_COUNT = 12;

type Point = { x: number; y: number };

export function getNameField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Name' });
}

export async function addExercises(page: Page, exerciseNames: string[]): Promise<void> {
  await pressButtons(page, 'Add exercises');
  for (const name of exerciseNames) {
    await getCheckbox(page, name).click();
  }
  await pressButtons(page, `Add ${exerciseNames.length}`);
}

export async function listDraftExerciseNames(page: Page): Promise<string[]> {
  return getButton(page, /^Move or remove /).evaluateAll(handles =>
    handles.map(handle => String(handle.ariaLabel).replace('Move or remove ', '')),
  );
}

async function getHandleCenter(page: Page, exerciseName: string): Promise<Point> {
  const handle = getButton(page, `Move or remove ${exerciseName}`);
  await expect(handle).toBeInViewport();
  return handle.evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Drags one row onto another and leaves the pointer down. */
export async function dragRow(page: Page, sourceName: string, targetName: string): Promise<void> {
  const source = await getHandleCenter(page, sourceName);
  const target = await getHandleCenter(page, targetName);
  await page.mouse.move(source.x, source.y);
  await page.mouse.down();
  // The page's own timer cannot fire before its long-press timer, however busy the machine is.
  await page.evaluate(
    durationMs => new Promise(resolve => setTimeout(resolve, durationMs)),
    LONG_PRESS_DURATION_MS,
  );
  await page.mouse.move(target.x, target.y, { steps: GESTURE_STEP_COUNT });
}

/** Swipes a row to the left and leaves the pointer down. */
export async function swipeRow(page: Page, exerciseName: string, distance: number): Promise<void> {
  const { x, y } = await getHandleCenter(page, exerciseName);
  const startX = x - 50;
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(startX - distance, y, { steps: GESTURE_STEP_COUNT });
}
