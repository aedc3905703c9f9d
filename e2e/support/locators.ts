import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export function getButton(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getBusyButton(page: Page, name: string): Locator {
  return getButton(page, name).and(page.locator('[aria-busy=true]'));
}

export function getHeading(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('heading', { name, exact: true });
}

export function getCheckbox(scope: Scope, name: string): Locator {
  return scope.getByRole('checkbox', { name, exact: true });
}

/** Covered screens of the navigation stack stay in the document, so hidden text is excluded. */
export function getText(scope: Scope, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getLabelledElement(scope: Scope, label: string | RegExp): Locator {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}
