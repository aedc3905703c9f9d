import type { Page } from '@playwright/test';

const QUIET_FRAME_COUNT = 12;

/** Resolves after consecutive frames in which nothing changes but spinners and clips. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(async requiredFrameCount => {
    const spinnerSelector = '[role=progressbar]:not([aria-valuenow])';
    let quietFrameCount = 0;
    const observer = new MutationObserver(records => {
      if (records.some(({ target }) => !target.parentElement?.closest(spinnerSelector))) {
        quietFrameCount = 0;
      }
    });
    observer.observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });

    while (quietFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const isBusy =
        document.getAnimations().some(animation => animation.playState === 'running') ||
        [...document.images].some(
          image => image.checkVisibility() && !image.complete && image.loading !== 'lazy',
        );
      quietFrameCount = isBusy ? 0 : quietFrameCount + 1;
    }
    observer.disconnect();
  }, QUIET_FRAME_COUNT);
}
