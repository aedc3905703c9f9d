import { getBusyButton } from '../support/locators';
import { pressButtons } from '../support/navigation';
import { abortRequests, FEEDBACK_URL, stallRequests } from './support/apiRoutes';
import { test } from './support/gallery';

const MESSAGE = 'I would love a set for long train journeys, with moves that fit beside a seat.';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await pressButtons(page, 'Settings', 'Send feedback');
});

test('sent', async ({ page, captureState }) => {
  await captureState('feedback-empty', '0/2,000');
  await page.getByRole('textbox').fill(MESSAGE);
  await pressButtons(page, 'Send');
  await captureState('feedback-sent', 'Thank you');
});

test('failed and sending', async ({ page, captureState }) => {
  await page.getByRole('textbox').fill(MESSAGE);
  await abortRequests(page, FEEDBACK_URL);
  await pressButtons(page, 'Send');
  await captureState('feedback-failed', "You're offline – try later");
  await stallRequests(page, FEEDBACK_URL);
  await pressButtons(page, 'Send');
  await captureState('feedback-sending', getBusyButton(page, 'Send'));
});
