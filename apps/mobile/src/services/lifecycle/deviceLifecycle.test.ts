import { AppState, type AppStateStatus } from 'react-native';

import { deviceLifecycle } from './deviceLifecycle';

const mockListeners = new Set<(status: AppStateStatus) => void>();

jest.mock('react-native', () => ({
  AppState: {
    addEventListener: (_type: string, listener: () => void) => {
      mockListeners.add(listener);
      return { remove: () => mockListeners.delete(listener) };
    },
  },
}));

function emitStatuses(...statuses: AppStateStatus[]) {
  for (const status of statuses) {
    AppState.currentState = status;
    mockListeners.forEach(listener => listener(status));
  }
}

beforeEach(() => {
  mockListeners.clear();
  emitStatuses('active');
});

it.each([
  ['active', 'foreground'],
  ['inactive', 'foreground'],
  ['background', 'background'],
] as const)('maps the status %s to %s', (status, expected) => {
  emitStatuses(status);

  expect(deviceLifecycle.getState()).toBe(expected);
});

it('notifies once for each change of state', () => {
  const listener = jest.fn();
  deviceLifecycle.subscribe(listener);

  emitStatuses('inactive', 'background', 'inactive', 'active');

  expect(listener.mock.calls).toEqual([['background'], ['foreground']]);
});

it('does not notify for a system dialog', () => {
  const listener = jest.fn();
  deviceLifecycle.subscribe(listener);

  emitStatuses('inactive', 'active');

  expect(listener).not.toHaveBeenCalled();
});

it('does not notify after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = deviceLifecycle.subscribe(listener);

  unsubscribe();
  emitStatuses('background');

  expect(listener).not.toHaveBeenCalled();
});
