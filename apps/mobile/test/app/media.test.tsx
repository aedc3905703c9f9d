import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildExercise, buildExercises } from '@test/builders';
import type { FakeVideoPlayer } from '@test/mocks/expoVideo';
import {
  advanceTime,
  getButton,
  MINUTE_MS,
  pressButtons,
  renderApp,
  restartApp,
  suspendApp,
} from '@test/renderApp';
import { createTestContext } from '@test/testContext';

const CLIP_URI = 'file:///media/squat-v1.mp4';
const THUMBNAIL_URI = 'file:///media/squat-v1.webp';

function getPlayer(): FakeVideoPlayer {
  return screen.getByTestId('video-view').props.player;
}

async function renderWithSquat() {
  const context = await createTestContext([buildExercise({ id: 'squat', name: 'Squat' })]);
  await renderApp(context);
  return context;
}

it("loops the clip muted, mixed with other apps' audio", async () => {
  await renderWithSquat();

  await pressButtons('Tap to roll');

  expect(getPlayer()).toMatchObject({
    playing: true,
    loop: true,
    muted: true,
    audioMixingMode: 'mixWithOthers',
    keepScreenOnWhilePlaying: false,
  });
});

it('downloads the clip while the dice are rolling', async () => {
  const { services } = await renderWithSquat();

  await fireEvent.press(getButton('Tap to roll'));

  expect(screen.getByText('Rolling…')).toBeOnTheScreen();
  expect(services.mediaCache.cachedUris).toContain(CLIP_URI);
});

it('plays a clip offline after one view', async () => {
  const context = await renderWithSquat();
  await pressButtons('Tap to roll');
  context.services.mediaCache.isOffline = true;

  await restartApp(context);
  await pressButtons('Resume');

  expect(getPlayer().sourceUri).toBe(CLIP_URI);
});

it('falls back to a cached thumbnail offline', async () => {
  const { services } = await renderWithSquat();
  services.mediaCache.cachedUris.add(THUMBNAIL_URI);
  services.mediaCache.isOffline = true;

  await pressButtons('Tap to roll');

  expect(screen.getByLabelText('Picture of Squat')).toBeOnTheScreen();
});

it('evicts a clip that cannot be played', async () => {
  const { services } = await renderWithSquat();
  await pressButtons('Tap to roll');

  await act(() => getPlayer().emitStatusChange('error'));

  expect([...services.mediaCache.cachedUris]).toEqual([THUMBNAIL_URI]);
});

it('plays again after the system paused the clip in the background', async () => {
  const context = await renderWithSquat();
  await pressButtons('Tap to roll');
  getPlayer().pause();

  await suspendApp(context, MINUTE_MS);

  expect(getPlayer().playing).toBe(true);
});

describe('Download all demos', () => {
  /** Each file takes 1 s, so a demo takes 2 s. */
  async function startDownload() {
    const context = await createTestContext(buildExercises(5));
    context.services.mediaCache.delayMs = 1000;
    await renderApp(context);
    await pressButtons('Settings', /Download all demos/);
    return context;
  }

  it('shows its progress', async () => {
    await startDownload();

    await advanceTime(3000);

    expect(screen.getByText('2 of 5 saved for offline use')).toBeOnTheScreen();
  });

  it('stops on cancel', async () => {
    await startDownload();
    await advanceTime(3000);

    await pressButtons('Cancel download');
    await advanceTime(10_000);

    expect(screen.getByText('2 of 5 saved for offline use')).toBeOnTheScreen();
  });

  it('continues where it stopped', async () => {
    await startDownload();
    await advanceTime(3000);

    await pressButtons('Cancel download', /Download all demos/);
    await advanceTime(5000);

    expect(screen.getByText('5 of 5 saved for offline use')).toBeOnTheScreen();
  });

  it('shows the offline text when the network drops', async () => {
    const { services } = await startDownload();

    services.mediaCache.isOffline = true;
    await advanceTime(3000);

    expect(screen.getByText("You're offline – try later")).toBeOnTheScreen();
  });
});
