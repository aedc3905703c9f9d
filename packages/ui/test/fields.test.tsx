import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { SearchField, TextField } from '../src';
import { renderUi } from './renderUi';

describe('TextField', () => {
  it('reports typed text', async () => {
    const onChangeText = jest.fn();
    await renderUi(<TextField label="Name" value="" onChangeText={onChangeText} />);

    await userEvent.type(screen.getByLabelText('Name'), 'Core');

    expect(onChangeText).toHaveBeenLastCalledWith('Core');
  });

  it('shows a changed value prop', async () => {
    await renderUi(<TextField label="Name" value="Core" onChangeText={jest.fn()} />);

    await screen.rerender(<TextField label="Name" value="Legs" onChangeText={jest.fn()} />);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Legs');
  });

  it('shows error as an alert', async () => {
    await renderUi(<TextField label="Name" value="" error="Required" onChangeText={jest.fn()} />);

    expect(screen.getByRole('alert')).toHaveTextContent('Required');
  });

  it('announces error', async () => {
    await renderUi(<TextField label="Name" value="" error="Too short" onChangeText={jest.fn()} />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Too short');
  });
});

describe('SearchField', () => {
  const labels = { accessibilityLabel: 'Search', clearLabel: 'Clear' };

  it('empties the query when the clear button is pressed', async () => {
    const onChangeText = jest.fn();
    await renderUi(<SearchField {...labels} value="squat" onChangeText={onChangeText} />);

    await userEvent.press(screen.getByRole('button', { name: 'Clear' }));

    expect(onChangeText).toHaveBeenCalledWith('');
  });

  it('has no clear button while value is empty', async () => {
    await renderUi(<SearchField {...labels} value="" onChangeText={jest.fn()} />);

    expect(screen.queryByRole('button', { name: 'Clear' })).not.toBeOnTheScreen();
  });
});
