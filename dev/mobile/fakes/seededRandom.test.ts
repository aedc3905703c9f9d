import { createSeededRandom } from './seededRandom';

it('returns the same value for the same seed', () => {
  expect(createSeededRandom(7).getUint32()).toBe(createSeededRandom(7).getUint32());
});

it('returns a different value for a different seed', () => {
  expect(createSeededRandom(7).getUint32()).not.toBe(createSeededRandom(8).getUint32());
});

it('does not advance the integer sequence when a UUID is created', () => {
  const random = createSeededRandom(7);

  random.createUuid();

  expect(random.getUint32()).toBe(createSeededRandom(7).getUint32());
});

it('creates distinct UUIDs', () => {
  const uuids = Array.from({ length: 1000 }, createSeededRandom(7).createUuid);

  expect(new Set(uuids).size).toBe(1000);
});
