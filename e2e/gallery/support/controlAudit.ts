import type { Locator, Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'searchbox',
  'switch',
  'tab',
  'textbox',
] as const;

function getControls(page: Page, name?: RegExp): Locator {
  return CONTROL_ROLES.map(role => page.getByRole(role, { name }))
    .reduce((union, controls) => union.or(controls))
    .filter({ visible: true });
}

/** Describes each visible control that has no accessible name or too small a target. */
export async function listControlViolations(page: Page): Promise<string[]> {
  const nameViolations = await getControls(page, /^$/).evaluateAll(controls =>
    controls.map(control => `no accessible name: ${control.outerHTML.slice(0, 200)}`),
  );
  const sizeViolations = await getControls(page).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `target of ${offsetWidth}×${offsetHeight}: "${ariaLabel ?? textContent}"`,
        ),
    MIN_TARGET_SIZE,
  );
  return [...nameViolations, ...sizeViolations];
}
