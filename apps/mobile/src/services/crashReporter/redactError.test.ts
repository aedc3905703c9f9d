import { inspect } from 'node:util';

import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteDatabase } from 'expo-sqlite';
import * as z from 'zod/mini';

import { createFakeServices } from '@test/fakeServices';

import { redactError } from './redactError';

function catchError(action: () => unknown) {
  try {
    action();
  } catch (error) {
    return error;
  }
  throw new Error('action did not throw');
}

it('keeps the name and message of an ordinary error', () => {
  expect(redactError(new TypeError('roll is 7')).message).toBe('TypeError: roll is 7');
});

it('keeps the stack frames', () => {
  const error = new Error('failure');
  error.stack = 'Error: failure\n    at endWorkout (address at index.android.bundle:1:4242)';

  expect(redactError(error).stack).toBe(
    'Error\n    at endWorkout (address at index.android.bundle:1:4242)',
  );
});

it('appends the redacted cause', () => {
  const error = new Error('Import failed', { cause: new SyntaxError('Unexpected "Knee rehab"') });

  expect(redactError(error).message).toBe(
    'Error: Import failed\nCaused by SyntaxError: [redacted]',
  );
});

it('removes the parameters from the message of a DrizzleQueryError', () => {
  const error = new DrizzleQueryError('insert into sets values (?)', ['Knee rehab']);

  expect(redactError(error).message).toBe(
    'Error: Failed query: insert into sets values (?)\n[redacted]',
  );
});

it('removes a parameter that looks like a stack frame from every property', () => {
  const error = new DrizzleQueryError('insert into sets values (?)', ['Gym\n  at Elm Street']);

  expect(inspect(redactError(error), { showHidden: true })).not.toContain('Elm Street');
});

it('reports a failed query of the expo-sqlite driver without its parameters', async () => {
  const services = await createFakeServices();
  const database = drizzle((await services.openSqliteConnection()) as SQLiteDatabase);
  database.run(sql`create table sets (name text check (length(name) < 3))`);

  const error = catchError(() => database.run(sql`insert into sets values (${'Knee rehab'})`));

  expect(redactError(error).message).toContain('CHECK constraint failed');
  expect(inspect(redactError(error), { showHidden: true })).not.toContain('Knee rehab');
});

it('removes the input that JSON.parse quotes', () => {
  const error = catchError(() => JSON.parse('Knee rehab'));

  expect(redactError(error).message).toBe('SyntaxError: [redacted]');
});

it('removes the keys that a Zod error names', () => {
  const error = catchError(() => z.strictObject({}).parse({ 'Knee rehab': 1 }));

  expect(redactError(error).message).toBe('$ZodError: [redacted]');
});

it.each([
  ['Cannot read file:///Documents/Jane Doe.json', 'Error: Cannot read [redacted]'],
  ['Cannot read content://downloads/Jane.json', 'Error: Cannot read [redacted]'],
  ['The file “Jane Doe.json” is locked', 'Error: The file [redacted] is locked'],
])('removes the file name from %p', (message, expected) => {
  expect(redactError(new Error(message)).message).toBe(expected);
});

it('keeps only the type of a value that is not an Error', () => {
  expect(redactError('Knee rehab').message).toBe('Non-Error value of type string');
});
