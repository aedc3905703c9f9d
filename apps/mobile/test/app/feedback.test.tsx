import { screen } from '@testing-library/react-native';

import { enterText, getButton, pressButtons, renderApp, restartApp } from '@test/renderApp';
import { createTestContext } from '@test/testContext';

async function writeFeedback(text: string) {
  const context = await createTestContext();
  await renderApp(context);
  await pressButtons('Settings', 'Send feedback');
  await enterText('Your idea or feedback', text);
  return context;
}

it('sends the trimmed message with the version and platform', async () => {
  const { services } = await writeFeedback(' More yoga 🧘\n');

  await pressButtons('Send');

  expect(services.api.sentFeedback).toEqual([
    { message: 'More yoga 🧘', appVersion: '1.0.0', platform: 'ios' },
  ]);
});

it('shows that it is sending until the server answers', async () => {
  const { services } = await writeFeedback('More yoga');
  services.api.sendFeedback = () => new Promise(resolve => setTimeout(resolve, 5000));

  await pressButtons('Send');

  expect(getButton('Send')).toBeBusy();
});

it('thanks the user once sent', async () => {
  await writeFeedback('More yoga');

  await pressButtons('Send');

  expect(screen.getByText('Thank you')).toBeOnTheScreen();
});

it('shows the offline text when sending fails', async () => {
  const { services } = await writeFeedback('More yoga');
  services.api.isOffline = true;

  await pressButtons('Send');

  expect(screen.getByText("You're offline – try later")).toBeOnTheScreen();
});

it('keeps the draft after a failure and a restart', async () => {
  const context = await writeFeedback('More yoga');
  context.services.api.isOffline = true;
  await pressButtons('Send');

  await restartApp(context);
  await pressButtons('Settings', 'Send feedback');

  expect(screen.getByDisplayValue('More yoga')).toBeOnTheScreen();
});

it('cannot be sent when blank', async () => {
  await writeFeedback('  \n');

  expect(getButton('Send')).toBeDisabled();
});

it('refuses 2,001 characters and names the limit', async () => {
  await writeFeedback('a'.repeat(2001));

  expect(getButton('Send')).toBeDisabled();
  expect(screen.getByText('Use 2,000 characters or fewer')).toBeOnTheScreen();
});
