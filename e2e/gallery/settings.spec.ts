import { freeExercises } from '../support/catalog';
import { getBusyButton } from '../support/locators';
import { pressButtons } from '../support/navigation';
import { abortRequests, PACKS_URL, routeNewPacks, stallRequests } from './support/apiRoutes';
import { test } from './support/gallery';
import { simulateKeyboard } from './support/keyboard';

const PACK_CHECK_LABEL = 'Check for new exercise packs';
const DOWNLOAD_BUTTON_NAME = /^Download all demos/;
/** The clip of the 24th of the 60 free exercises. */
const BLOCKED_CLIP_URL = new RegExp(`/${freeExercises[23]?.mediaId}$`);

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await pressButtons(page, 'Settings');
});

test('default and reminder', async ({ page, captureState }) => {
  await captureState('settings-default', 'Rep scale');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await captureState('settings-reminder-on', '18:00');
  await captureState('settings-end', /^Move within your comfort/);
});

test('permission denied', async ({ page, openApp, captureState }) => {
  await openApp({ notifications: 'denied' });
  await pressButtons(page, 'Settings');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await captureState('settings-permission-denied', 'Notifications are off for Pipstep.');
});

test('failed write', async ({ page, captureState }) => {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage is full', 'QuotaExceededError');
    };
  });
  await page.getByRole('switch', { name: 'Sound' }).click();
  await captureState('settings-toast-save-failed', "That couldn't be saved. Please try again.");
});

test('pack check', async ({ page, captureState }) => {
  await pressButtons(page, PACK_CHECK_LABEL);
  await captureState('settings-packs-up-to-date', "You're up to date");
  await abortRequests(page, PACKS_URL);
  await pressButtons(page, PACK_CHECK_LABEL);
  await captureState('settings-packs-offline', "You're offline – try later");
  await routeNewPacks(page);
  await pressButtons(page, PACK_CHECK_LABEL);
  await captureState('settings-packs-new', /^Added Desk & Back Relief/);
  await stallRequests(page, PACKS_URL);
  await pressButtons(page, PACK_CHECK_LABEL);
  await captureState('settings-packs-running', getBusyButton(page, PACK_CHECK_LABEL));
});

test('demo download', async ({ page, captureState }) => {
  await stallRequests(page, BLOCKED_CLIP_URL);
  await pressButtons(page, DOWNLOAD_BUTTON_NAME);
  await captureState('settings-demos-running', '23 of 60 saved for offline use');
  await abortRequests(page, BLOCKED_CLIP_URL);
  await pressButtons(page, 'Cancel download', DOWNLOAD_BUTTON_NAME);
  await captureState('settings-demos-failed', "You're offline – try later");
  await page.unroute(BLOCKED_CLIP_URL);
  await pressButtons(page, DOWNLOAD_BUTTON_NAME);
  await captureState('settings-demos-complete', '60 of 60 saved for offline use');
});

test('erase', async ({ page, captureState }) => {
  await pressButtons(page, 'Erase all data');
  await captureState('settings-erase', 'Erase all data?');
  await page.getByRole('textbox').fill('ERASE');
  await pressButtons(page, 'Erase everything');
  await captureState('settings-toast-erased', 'All data erased');
});

test('erase with the keyboard open', async ({ page, captureState }) => {
  await pressButtons(page, 'Erase all data');
  await page.getByRole('textbox').fill('ERASE');
  await simulateKeyboard(page);
  await captureState('settings-erase-keyboard', page.getByRole('textbox'));
});
