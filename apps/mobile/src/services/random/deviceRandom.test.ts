import { deviceRandom } from './deviceRandom';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(0xff) }));

it('builds an unsigned integer from 32 bits of expo-crypto', () => {
  expect(deviceRandom.getUint32()).toBe(4_294_967_295);
});

it('builds a version 4 UUID from expo-crypto, not from the global crypto', () => {
  expect(deviceRandom.createUuid()).toBe('ffffffff-ffff-4fff-bfff-ffffffffffff');
});
