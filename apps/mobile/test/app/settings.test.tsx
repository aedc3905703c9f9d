import { screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import type { TimePickerProps } from '@/services/timePicker/timePicker';
import { buildExercise } from '@test/builders';
import {
  enterText,
  getButton,
  MINUTE_MS,
  pressButtons,
  pressControl,
  renderApp,
  restartApp,
  suspendApp,
} from '@test/renderApp';
import { createTestContext, seedWorkout } from '@test/testContext';

function StubTimePicker({ isOpen, onConfirm }: TimePickerProps) {
  return isOpen && <Button title="07:30" onPress={() => onConfirm({ hour: 7, minute: 30 })} />;
}

async function openSettings() {
  const context = await createTestContext([buildExercise({ base: 10, step: 0 })]);
  context.services.TimePicker = StubTimePicker;
  seedWorkout(context);
  await renderApp(context);
  await pressButtons('Settings');
  return context;
}

it('applies the rep scale to rolls, also after a restart', async () => {
  const context = await openSettings();

  await pressControl('radio', 'Hard ×1.3');
  await restartApp(context);
  await pressButtons('Tap to roll');

  expect(screen.getByLabelText('13 reps')).toBeOnTheScreen();
});

describe('the reminder', () => {
  const getSwitch = () => screen.getByRole('switch', { name: 'Daily reminder' });

  it('asks for no permission until it is switched on', async () => {
    const { services } = await openSettings();

    expect(services.reminders.permissionRequestCount).toBe(0);
  });

  it('is scheduled for 18:00 when switched on', async () => {
    const { services } = await openSettings();

    await pressControl('switch', 'Daily reminder');

    expect(services.reminders.scheduledTimes).toEqual([{ hour: 18, minute: 0 }]);
  });

  it('is scheduled once after its time changes', async () => {
    const { services } = await openSettings();
    await pressControl('switch', 'Daily reminder');

    await pressButtons('Reminder time, 18:00', '07:30');

    expect(services.reminders.scheduledTimes).toEqual([{ hour: 7, minute: 30 }]);
  });

  it('is cancelled when switched off', async () => {
    const { services } = await openSettings();
    await pressControl('switch', 'Daily reminder');

    await pressControl('switch', 'Daily reminder');

    expect(services.reminders.scheduledTimes).toEqual([]);
  });

  it('stays off and shows a hint when permission is denied', async () => {
    const { services } = await openSettings();
    services.reminders.isPermissionGranted = false;

    await pressControl('switch', 'Daily reminder');

    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByText('Notifications are off for Pipstep.')).toBeOnTheScreen();
  });

  it('links from the hint to the system settings', async () => {
    const { services } = await openSettings();
    services.reminders.isPermissionGranted = false;
    await pressControl('switch', 'Daily reminder');

    await pressButtons('Open settings');

    expect(services.reminders.systemSettingsOpenCount).toBe(1);
  });

  it('switches off on foregrounding when permission was revoked', async () => {
    const context = await openSettings();
    await pressControl('switch', 'Daily reminder');
    context.services.reminders.isPermissionGranted = false;

    await suspendApp(context, MINUTE_MS);

    expect(getSwitch()).not.toBeChecked();
  });
});

describe('Erase all data', () => {
  it.each(['', 'erase', 'ERASE ALL'])('is disabled after typing %j', async text => {
    await openSettings();
    await pressButtons('Erase all data');

    await enterText('Type ERASE to confirm', text);

    expect(getButton('Erase everything')).toBeDisabled();
  });

  it('returns to a fresh Home after typing ERASE with a trailing space', async () => {
    await openSettings();
    await pressButtons('Erase all data');

    await enterText('Type ERASE to confirm', 'ERASE ');
    await pressButtons('Erase everything');

    expect(screen.getByText('0 / 100 XP')).toBeOnTheScreen();
  });
});
