import { screen } from '@testing-library/react-native';
import Plus from 'lucide-react-native/icons/plus';
import { AccessibilityInfo } from 'react-native';

import { Die, EmptyState, Notice, ProgressBar, ProgressRing, SegmentedProgressBar } from '../src';
import { renderUi } from './renderUi';

describe('ProgressBar', () => {
  it('reports value as a whole percentage', async () => {
    await renderUi(<ProgressBar accessibilityLabel="Level" value={0.634} />);

    expect(screen.getByRole('progressbar', { name: 'Level' })).toHaveAccessibilityValue({
      now: 63,
    });
  });
});

describe('SegmentedProgressBar', () => {
  it('reports a fractional value as a percentage of segmentCount', async () => {
    await renderUi(<SegmentedProgressBar accessibilityLabel="Set" segmentCount={10} value={2.5} />);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
  });
});

describe('ProgressRing', () => {
  it('clamps a value above 1', async () => {
    await renderUi(<ProgressRing accessibilityLabel="Level" value={1.2} />);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
  });
});

describe('Notice', () => {
  it('is an alert with the error variant', async () => {
    await renderUi(<Notice variant="error" message="Offline" />);

    expect(screen.getByRole('alert')).toHaveTextContent('Offline');
  });

  it('announces a changed message', async () => {
    await renderUi(<Notice message="Checking" />);

    await screen.rerender(<Notice message="Up to date" />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Up to date');
  });
});

describe('EmptyState', () => {
  it('renders action as a button', async () => {
    const action = { label: 'Build a set', onPress: jest.fn() };

    await renderUi(
      <EmptyState icon={Plus} title="No sets" message="Pick moves." action={action} />,
    );

    expect(screen.getByRole('button', { name: 'Build a set' })).toBeOnTheScreen();
  });
});

describe('Die', () => {
  it.each([1, 2, 3, 4, 5, 6])('draws %i pips', async pipCount => {
    await renderUi(<Die size={48} pipCount={pipCount} />);

    expect(screen.container.queryAll(node => node.type === 'RNSVGCircle')).toHaveLength(pipCount);
  });
});
