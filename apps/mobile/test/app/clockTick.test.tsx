import { screen } from '@testing-library/react-native';

import { buildExercise } from '@test/builders';
import { advanceTime, pressButtons, renderApp } from '@test/renderApp';
import { createTestContext } from '@test/testContext';

/** A text element gets a new props object each time the component that owns it renders. */
async function listTextsRenderedDuring(durationMs: number) {
  const elements = screen.getAllByText(/./, { includeHiddenElements: true });
  const previousProps = elements.map(element => element.props);
  await advanceTime(durationMs);
  return elements
    .filter((element, index) => element.props !== previousProps[index])
    .map(element => element.props.children);
}

it('renders only the clock on a tick of the endless clock', async () => {
  await renderApp(await createTestContext([buildExercise()]));
  await pressButtons('Endless');

  expect(await listTextsRenderedDuring(1000)).toEqual(['0:02']);
});

it('renders only the remaining time on a tick of the countdown', async () => {
  const context = await createTestContext([buildExercise({ kind: 'timed', base: 45 })]);
  context.services.random.queueValues(0, 0);
  await renderApp(context);
  await pressButtons('Tap to roll', 'Start countdown');
  await advanceTime(3000);

  expect(await listTextsRenderedDuring(1000)).toEqual(['0:43']);
});
