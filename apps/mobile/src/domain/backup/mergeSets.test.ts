import { buildUserSet } from '@test/builders';

import { mergeSets } from './mergeSets';

it('renames a set whose name is taken', () => {
  const merge = mergeSets(
    [buildUserSet({ name: 'Core' })],
    [buildUserSet({ name: 'CORE' })],
    'copy',
  );

  expect(merge.changedSets).toMatchObject([{ name: 'CORE copy' }]);
});

it("keeps the device's copy of a set when the backup's is not newer", () => {
  const deviceSet = buildUserSet({ updatedAt: 2 });

  expect(mergeSets([deviceSet], [{ ...deviceSet, name: 'Old' }], 'copy').changedSets).toEqual([]);
});

it("takes the backup's copy of a set when it is newer", () => {
  const backupSet = buildUserSet({ updatedAt: 2 });

  const merge = mergeSets([{ ...backupSet, updatedAt: 1 }], [backupSet], 'copy');

  expect(merge.changedSets).toEqual([backupSet]);
});

it('names the sets beyond the limit of 100', () => {
  const deviceSets = Array.from({ length: 99 }, (_, index) => buildUserSet({ name: `${index}` }));
  const backupSets = [buildUserSet({ name: 'Fits' }), buildUserSet({ name: 'Extra' })];

  expect(mergeSets(deviceSets, backupSets, 'copy').omittedNames).toEqual(['Extra']);
});

it('gives a new set the name that a renamed set has freed', () => {
  const deviceSet = buildUserSet({ name: 'Legs' });
  const backupSets = [buildUserSet({ name: 'Legs' }), { ...deviceSet, name: 'Old', updatedAt: 1 }];

  expect(mergeSets([deviceSet], backupSets, 'copy').changedSets).toMatchObject([
    { name: 'Old' },
    { name: 'Legs' },
  ]);
});
