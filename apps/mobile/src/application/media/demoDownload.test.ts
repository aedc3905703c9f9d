import { buildExercises } from '@test/builders';
import { createTestContext } from '@test/testContext';

import { downloadAllDemos, listMissingDemos } from './demoDownload';

const exercises = buildExercises(5);

it('continues past a demo that fails', async () => {
  const context = await createTestContext(exercises);
  jest.spyOn(context.services.mediaCache, 'downloadFile').mockRejectedValueOnce(new Error('404'));

  await downloadAllDemos(context);

  expect(listMissingDemos(context, exercises)).toEqual(['move-1-v1']);
});

it('stops after 3 consecutive failures', async () => {
  const context = await createTestContext(exercises);
  const downloadFile = jest.spyOn(context.services.mediaCache, 'downloadFile');
  context.services.mediaCache.isOffline = true;

  await downloadAllDemos(context);

  expect(downloadFile).toHaveBeenCalledTimes(3);
});
