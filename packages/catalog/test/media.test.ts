import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findDuplicates } from './findDuplicates';
import { allExercises } from './packFiles';

const MEDIA_DIRECTORY = path.join(__dirname, '../media');

const fileNames = readdirSync(MEDIA_DIRECTORY).filter(fileName => !fileName.startsWith('.'));
const clipNames = fileNames.filter(fileName => fileName.endsWith('.mp4'));
const expectedClipNames = allExercises.map(({ mediaId }) => `${mediaId}.mp4`);
const expectedThumbnailNames = allExercises.map(({ mediaId }) => `${mediaId}.webp`);

function getByteCount(fileName: string) {
  return statSync(path.join(MEDIA_DIRECTORY, fileName)).size;
}

function hashFile(fileName: string) {
  const content = readFileSync(path.join(MEDIA_DIRECTORY, fileName));
  return createHash('sha256').update(content).digest('hex');
}

describe('media directory', () => {
  it('has a clip for every exercise', () => {
    expect(expectedClipNames.filter(fileName => !fileNames.includes(fileName))).toEqual([]);
  });

  it('has a thumbnail for every exercise', () => {
    expect(expectedThumbnailNames.filter(fileName => !fileNames.includes(fileName))).toEqual([]);
  });

  it('has no unused file', () => {
    const expectedNames = new Set([...expectedClipNames, ...expectedThumbnailNames]);

    expect(fileNames.filter(fileName => !expectedNames.has(fileName))).toEqual([]);
  });

  it('has no two files with equal content', () => {
    const files = fileNames.map(fileName => ({ fileName, hash: hashFile(fileName) }));
    const duplicateHashes = findDuplicates(files.map(file => file.hash));

    expect(files.filter(file => duplicateHashes.includes(file.hash))).toEqual([]);
  });

  it('has a median clip size of at most 150 kB', () => {
    const byteCounts = clipNames.map(getByteCount).sort((left, right) => left - right);
    const upperMedian = byteCounts[Math.floor(byteCounts.length / 2)];

    expect(upperMedian).toBeLessThanOrEqual(150_000);
  });

  it('has no clip over 400 kB', () => {
    expect(clipNames.filter(fileName => getByteCount(fileName) > 400_000)).toEqual([]);
  });
});
