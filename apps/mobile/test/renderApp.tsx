import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { LifecycleState } from '@/services/lifecycle/appLifecycle';

import type { TestContext } from './testContext';

/** Longer than the dice animation, the double-tap timeout and the XP count-up. */
const SETTLE_DURATION_MS = 1000;

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

// Every test of the whole app starts at noon on Friday, 8 January 2027.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });
});

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Launches the whole app on the database and fake services of `context`. The app has its own store,
 * so assert on the screen, the database or the services, and not on `context.store`.
 */
export async function renderApp({ services }: TestContext): Promise<void> {
  await render(<App services={services} />);
  await advanceTime(SETTLE_DURATION_MS);
}

export async function restartApp(context: TestContext, closedDurationMs = 0): Promise<void> {
  await screen.unmount();
  jest.setSystemTime(Date.now() + closedDurationMs);
  await renderApp(context);
}

export async function setLifecycleState(
  context: TestContext,
  state: LifecycleState,
): Promise<void> {
  await act(() => context.services.lifecycle.setState(state));
}

/** Moves the clock without running timers, as the system does to an app in the background. */
export async function suspendApp(context: TestContext, durationMs: number): Promise<void> {
  await setLifecycleState(context, 'background');
  jest.setSystemTime(Date.now() + durationMs);
  await setLifecycleState(context, 'foreground');
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

/** Presses a control, then lets 1 s pass. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(SETTLE_DURATION_MS);
}

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await pressControl('button', name);
  }
}

/** By label, because a tab's role differs between iOS and Android. */
export async function pressTab(name: string): Promise<void> {
  await fireEvent.press(screen.getByLabelText(name));
  await advanceTime(SETTLE_DURATION_MS);
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(SETTLE_DURATION_MS);
}
