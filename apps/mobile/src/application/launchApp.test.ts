import { createTestContext, type TestContext } from '@test/testContext';

import { launchApp } from './launchApp';

function countChangedRows({ services }: TestContext) {
  return services.sqlite.exec('select total_changes()')[0]?.values;
}

it('installs the 96 bundled exercises on first launch', async () => {
  const { store } = await createTestContext();

  expect(store.getState().catalog.currentExercises).toHaveLength(96);
});

it('makes only the 60 free exercises playable without premium', async () => {
  const { store } = await createTestContext();

  expect(store.getState().catalog.playableExercises).toHaveLength(60);
});

it('writes nothing when the catalog is unchanged', async () => {
  const context = await createTestContext();
  const expectedCount = countChangedRows(context);

  await launchApp(context.services);

  expect(countChangedRows(context)).toEqual(expectedCount);
});
