import backupV1 from '@test/fixtures/backup-v1.json';

import { parseBackup } from './parseBackup';

it('reads a file re-saved with tabs and CRLF like the original', () => {
  const text = `${JSON.stringify(backupV1, null, '\t')}\n`.replaceAll('\n', '\r\n');

  expect(parseBackup(text)).toEqual({ status: 'valid', backup: backupV1 });
});

it.each([
  [' \n', 'empty'],
  ['date,reps\n2027-01-08,10', 'foreign'],
  ['null', 'foreign'],
  ['{"format":"other","version":1}', 'foreign'],
  ['{"format":"pipstep-backup","version":1,"crea', 'truncated'],
  ['{"format":"pipstep-backup","version":2}', 'newerVersion'],
])('classifies %j as %s', (text, status) => {
  expect(parseBackup(text)).toEqual({ status });
});

it('names the path of an invalid field', () => {
  const workouts = [{ ...backupV1.workouts[0], dayKey: '2027-02-30' }];

  expect(parseBackup(JSON.stringify({ ...backupV1, workouts }))).toEqual({
    status: 'invalidField',
    fieldPath: 'workouts.0.dayKey',
  });
});
