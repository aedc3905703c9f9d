import { expect, test } from '@playwright/test';

import { listControlViolations } from '../gallery/support/controlAudit';
import { listLayoutViolations } from '../gallery/support/layoutAudit';

test('reports a control without an accessible name', async ({ page }) => {
  await page.setContent('<button style="width: 44px; height: 44px"></button>');

  expect(await listControlViolations(page)).toEqual([
    expect.stringContaining('no accessible name'),
  ]);
});

test('reports a target below 44 points', async ({ page }) => {
  await page.setContent('<button style="width: 80px; height: 43px">Done</button>');

  expect(await listControlViolations(page)).toEqual(['target of 80×43: "Done"']);
});

test('reports an element that is wider than its parent', async ({ page }) => {
  await page.setContent(
    '<div style="position: relative; width: 100px"><div style="width: 120px">Done</div></div>',
  );

  expect(await listLayoutViolations(page)).toEqual(['horizontal overflow of 20: "Done"']);
});

test('reports a line break inside a word', async ({ page }) => {
  await page.setContent('<div style="width: 30px; overflow-wrap: break-word">Mountain</div>');

  expect(await listLayoutViolations(page)).toEqual(['line break inside the word "Mountain"']);
});
