import { readFileSync } from 'node:fs';
import path from 'node:path';

import { NATIVE_COLORS } from '../../apps/mobile/config/baseConfig';
import { test } from './support/gallery';
import { completeExercises, rollDice } from './support/workoutSteps';

const IMAGE_DIRECTORY = path.resolve(__dirname, '../../apps/mobile/assets/images');

function readDataUrl(fileName: string): string {
  return `data:image/png;base64,${readFileSync(path.join(IMAGE_DIRECTORY, fileName), 'base64')}`;
}

// The operating system draws the splash screen, so this reproduces it from its images and colours.
test('splash', async ({ page, captureState }) => {
  await page.setContent(`
    <body style="color-scheme: light dark; display: grid; place-content: center; height: 100vh; margin: 0;
        background: light-dark(${NATIVE_COLORS.lightBackground}, ${NATIVE_COLORS.darkBackground})">
      <picture>
        <source media="(prefers-color-scheme: dark)" srcset="${readDataUrl('splashDark.png')}">
        <img alt="Pipstep" width="180" src="${readDataUrl('splashLight.png')}">
      </picture>
    </body>`);
  await captureState('launch-splash', page.getByRole('img'));
});

test('database failure', async ({ openApp, captureState }) => {
  await openApp({ database: 'fail' });
  await captureState('launch-database-failure', "Pipstep couldn't open your data");
});

test('error boundary', async ({ openApp, captureState }) => {
  await openApp({ render: 'fail' });
  await captureState('launch-error-boundary', 'The dice fell off the table');
});

test('resume prompt', async ({ page, openApp, captureState }) => {
  await openApp();
  await rollDice(page, 'Endless');
  await completeExercises(page, 2);
  await page.reload();
  await captureState('launch-resume-or-finish', 'Resume or finish');
});
