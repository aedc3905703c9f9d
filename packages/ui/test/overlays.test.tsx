import { act, fireEvent, renderHook, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { Dialog, Sheet, Text, UiProvider, useToast } from '../src';
import { renderUi } from './renderUi';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Dialog', () => {
  const props = { title: 'Delete set?', actions: [], onClose: jest.fn() };

  it('renders nothing while closed', async () => {
    await renderUi(<Dialog {...props} isOpen={false} />);

    expect(screen.queryByText('Delete set?')).not.toBeOnTheScreen();
  });

  it('calls onPress of the pressed action', async () => {
    const onPress = jest.fn();
    await renderUi(<Dialog {...props} isOpen actions={[{ label: 'Delete', onPress }]} />);

    await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('calls the latest onClose for the hardware back button', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    await renderUi(<Dialog {...props} isOpen />);
    await screen.rerender(<Dialog {...props} isOpen onClose={onClose} />);
    const [, handleBackPress] = addEventListener.mock.lastCall!;

    await act(handleBackPress);

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('Sheet', () => {
  const props = { title: 'Filters', children: <Text>No jumping</Text>, onClose: jest.fn() };

  it('presents when isOpen becomes true', async () => {
    await renderUi(<Sheet {...props} isOpen={false} />);

    await screen.rerender(<Sheet {...props} isOpen />);

    expect(screen.getByRole('heading', { name: 'Filters' })).toBeOnTheScreen();
  });

  it('updates its content while open', async () => {
    await renderUi(<Sheet {...props} isOpen />);

    await screen.rerender(<Sheet {...props} isOpen title="Hidden exercises" />);

    expect(screen.getByRole('heading', { name: 'Hidden exercises' })).toBeOnTheScreen();
  });

  it('dismisses when isOpen becomes false', async () => {
    await renderUi(<Sheet {...props} isOpen />);

    await screen.rerender(<Sheet {...props} isOpen={false} />);

    expect(screen.queryByText('No jumping')).not.toBeOnTheScreen();
  });

  it('calls onClose when the user dismisses it', async () => {
    const onClose = jest.fn();
    await renderUi(<Sheet {...props} isOpen onClose={onClose} />);

    await fireEvent(screen.getByTestId('sheet'), 'accessibilityEscape');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('does not call onClose when isOpen becomes false', async () => {
    const onClose = jest.fn();
    await renderUi(<Sheet {...props} isOpen onClose={onClose} />);

    await screen.rerender(<Sheet {...props} isOpen={false} onClose={onClose} />);

    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('useToast', () => {
  async function renderUseToast() {
    const { result } = await renderHook(useToast, { wrapper: UiProvider });
    return result.current;
  }

  it('announces the message', async () => {
    const showToast = await renderUseToast();

    await act(() => showToast({ message: 'Saved' }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Saved');
  });

  it('calls onPress of the action', async () => {
    const onPress = jest.fn();
    const showToast = await renderUseToast();
    await act(() => showToast({ message: 'Removed', action: { label: 'Undo', onPress } }));

    await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('replaces the visible toast', async () => {
    const showToast = await renderUseToast();
    await act(() => showToast({ message: 'Squat removed' }));

    await act(() => showToast({ message: 'Burpee removed' }));

    expect(screen.getByText(/removed/)).toHaveTextContent('Burpee removed');
  });

  it('hides the toast after 4 seconds', async () => {
    const showToast = await renderUseToast();
    await act(() => showToast({ message: 'Saved' }));

    await act(() => jest.advanceTimersByTime(4000));

    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  });
});
