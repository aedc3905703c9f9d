import { act, renderHook } from '@testing-library/react-native';

import { deleteEndedWorkout } from '@/application/history/workoutHistory';
import { AppContextProvider } from '@/hooks/useAppContext';
import { createTestContext, seedWorkout } from '@test/testContext';

import { useWorkoutPages } from './useWorkoutPages';

/** Seeds workouts with the ids 0 to 44, of which 44 is the newest. */
async function renderPages() {
  const context = await createTestContext();
  Array.from({ length: 45 }, (_, index) =>
    seedWorkout(context, { id: `${index}`, endedAt: index }),
  );
  const { result } = await renderHook(useWorkoutPages, {
    wrapper: ({ children }) => <AppContextProvider value={context}>{children}</AppContextProvider>,
  });
  return { context, result };
}

it('starts with 20 workouts', async () => {
  const { result } = await renderPages();

  expect(result.current.workouts).toHaveLength(20);
});

it('appends the next 20 workouts', async () => {
  const { result } = await renderPages();

  await act(() => result.current.loadNextPage());

  expect(result.current.workouts.at(39)?.id).toBe('5');
});

it('reloads all loaded pages after a deletion', async () => {
  const { context, result } = await renderPages();
  await act(() => result.current.loadNextPage());

  await act(() => deleteEndedWorkout(context, '44'));

  expect(result.current.workouts.at(39)?.id).toBe('4');
});
