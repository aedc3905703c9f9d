import { screen, userEvent } from '@testing-library/react-native';
import X from 'lucide-react-native/icons/x';

import { Button, Card, Chip, IconButton, ListRow, SegmentedControl, SwitchRow, Text } from '../src';
import { renderUi } from './renderUi';

describe('Button', () => {
  it('calls onPress without the press event', async () => {
    const onPress = jest.fn();
    await renderUi(<Button label="Done" onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onPress).toHaveBeenCalledWith();
  });

  it.each([{ isDisabled: true }, { isLoading: true }])('ignores a press with %j', async props => {
    const onPress = jest.fn();
    await renderUi(<Button label="Done" onPress={onPress} {...props} />);

    await userEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onPress).not.toHaveBeenCalled();
  });

  it('is busy while isLoading', async () => {
    await renderUi(<Button label="Buy" isLoading onPress={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Buy' })).toBeBusy();
  });
});

describe('IconButton', () => {
  it('is named by accessibilityLabel', async () => {
    await renderUi(<IconButton icon={X} accessibilityLabel="Close" onPress={jest.fn()} />);

    expect(screen.getByRole('button')).toHaveAccessibleName('Close');
  });
});

describe('Card', () => {
  it('is a button named by its content when it has onPress', async () => {
    await renderUi(
      <Card onPress={jest.fn()}>
        <Text>Stats</Text>
      </Card>,
    );

    expect(screen.getByRole('button', { name: 'Stats' })).toBeOnTheScreen();
  });

  it('is not a button without onPress', async () => {
    await renderUi(<Card />);

    expect(screen.queryByRole('button')).not.toBeOnTheScreen();
  });
});

describe('Chip', () => {
  it('requests deselection when pressed while selected', async () => {
    const onSelectedChange = jest.fn();
    await renderUi(<Chip label="Gentle" isSelected onSelectedChange={onSelectedChange} />);

    await userEvent.press(screen.getByRole('checkbox', { name: 'Gentle', checked: true }));

    expect(onSelectedChange).toHaveBeenCalledWith(false);
  });
});

describe('SegmentedControl', () => {
  const props = {
    accessibilityLabel: 'Rep scale',
    options: [
      { value: 0.7, label: 'Easy' },
      { value: 1, label: 'Normal' },
    ],
  };

  it('checks only the option that matches value', async () => {
    await renderUi(<SegmentedControl {...props} value={1} onValueChange={jest.fn()} />);

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Normal');
  });

  it('reports the value of the pressed option', async () => {
    const onValueChange = jest.fn();
    await renderUi(<SegmentedControl {...props} value={1} onValueChange={onValueChange} />);

    await userEvent.press(screen.getByRole('radio', { name: 'Easy' }));

    expect(onValueChange).toHaveBeenCalledWith(0.7);
  });
});

describe('ListRow', () => {
  it('is disabled while isLoading', async () => {
    await renderUi(<ListRow title="Check for packs" isLoading onPress={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Check for packs' })).toBeDisabled();
  });
});

describe('SwitchRow', () => {
  it('exposes exactly one switch', async () => {
    await renderUi(<SwitchRow title="Sound" isSelected onSelectedChange={jest.fn()} />);

    expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(1);
  });

  it('toggles when its title is pressed', async () => {
    const onSelectedChange = jest.fn();
    await renderUi(<SwitchRow title="Sound" isSelected onSelectedChange={onSelectedChange} />);

    await userEvent.press(screen.getByText('Sound'));

    expect(onSelectedChange).toHaveBeenCalledWith(false);
  });

  it('does not toggle when its accessory is pressed', async () => {
    const onSelectedChange = jest.fn();
    const accessory = <Button label="18:00" onPress={jest.fn()} />;
    await renderUi(
      <SwitchRow
        title="Reminder"
        accessory={accessory}
        isSelected
        onSelectedChange={onSelectedChange}
      />,
    );

    await userEvent.press(screen.getByRole('button', { name: '18:00' }));

    expect(onSelectedChange).not.toHaveBeenCalled();
  });
});
