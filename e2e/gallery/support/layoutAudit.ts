import type { Page } from '@playwright/test';

/** Runs in the page. Offsets ignore transforms, so a swiped row or a rotated die does not count. */
function listOverflows(): string[] {
  const tolerance = 1;
  return [...document.querySelectorAll<HTMLElement>('body *')].flatMap(element => {
    const { offsetParent, offsetLeft, offsetWidth, textContent } = element;
    if (!offsetParent || getComputedStyle(element).position === 'absolute') {
      return [];
    }
    if (getComputedStyle(offsetParent).overflowX === 'auto') {
      return [];
    }
    const overflow = Math.max(-offsetLeft, offsetLeft + offsetWidth - offsetParent.clientWidth);
    return overflow > tolerance ? [`horizontal overflow of ${overflow}: "${textContent}"`] : [];
  });
}

/** Runs in the page. A word that is wider than its container breaks instead of overflowing. */
function listBrokenWords(): string[] {
  const violations: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (!node.parentElement?.checkVisibility()) {
      continue;
    }
    for (const { 0: word, index } of String(node.textContent).matchAll(/[\p{L}\d,]+/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lineTops.size > 1) {
        violations.push(`line break inside the word "${word}"`);
      }
    }
  }
  return violations;
}

/** Describes each element or word that is wider than the space it has. */
export async function listLayoutViolations(page: Page): Promise<string[]> {
  return [...(await page.evaluate(listOverflows)), ...(await page.evaluate(listBrokenWords))];
}
