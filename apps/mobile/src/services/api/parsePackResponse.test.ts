import { bundledPacks } from '@pipstep/catalog';

import { parsePackResponse } from './parsePackResponse';

const buildValidPack = (version: number) => ({ ...bundledPacks[0], version });
const buildInvalidPack = (version: unknown) => ({ ...bundledPacks[0], version, name: '' });

it('advances nextSince to the highest version', () => {
  const body = JSON.stringify([buildValidPack(7), buildValidPack(5)]);

  expect(parsePackResponse(body, 2).nextSince).toBe(7);
});

it('keeps since when the response is empty', () => {
  expect(parsePackResponse('[]', 4)).toEqual({ packs: [], errors: [], nextSince: 4 });
});

it('omits only the invalid pack', () => {
  const body = JSON.stringify([buildValidPack(3), buildInvalidPack(4), buildValidPack(5)]);

  expect(parsePackResponse(body, 2).packs).toMatchObject([{ version: 3 }, { version: 5 }]);
});

it('keeps nextSince below the version of an invalid pack', () => {
  const body = JSON.stringify([buildValidPack(3), buildInvalidPack(4), buildValidPack(5)]);

  expect(parsePackResponse(body, 2).nextSince).toBe(3);
});

it.each([buildInvalidPack('four'), null])('keeps since when a version is unreadable (%#)', item => {
  const body = JSON.stringify([buildValidPack(3), item]);

  expect(parsePackResponse(body, 2).nextSince).toBe(2);
});

it('names the path of the invalid value', () => {
  const body = JSON.stringify([buildValidPack(3), buildInvalidPack(4)]);

  expect(parsePackResponse(body, 2).errors).toMatchObject([
    { message: 'GET /packs?since=2 returned an invalid value at 1.name' },
  ]);
});

it('ignores unknown fields', () => {
  const body = JSON.stringify([{ ...buildValidPack(3), author: 'Pipstep' }]);

  expect(parsePackResponse(body, 2).packs).toEqual([buildValidPack(3)]);
});

it.each(['', '<html>', '{"packs":[]}'])('throws for the body %p', body => {
  expect(() => parsePackResponse(body, 0)).toThrow('not a JSON array');
});
