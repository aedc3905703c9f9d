// Usage: render [--force] [id...]
import { existsSync, mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { encodeThumbnail, encodeVideo } from '../output/encoding';
import { calculateFingerprint } from '../output/fingerprint';
import { renderFrames, renderThumbnail } from '../render/clipRenderer';
import { CLIP_QUALITY, THUMBNAIL_QUALITY } from '../render/quality';
import { createScene } from '../render/scene';
import { type Exercise, loadExercises } from './exercises';
import { FINGERPRINT_DIRECTORY, MEDIA_DIRECTORY } from './paths';
import { reportValidation } from './report';

const BYTES_PER_KILOBYTE = 1000;
const MICROSECONDS_PER_SECOND = 1e6;

function getOutputPaths({
  id,
  mediaId,
}: Exercise): Record<'video' | 'thumbnail' | 'fingerprint', string> {
  return {
    video: join(MEDIA_DIRECTORY, `${mediaId}.mp4`),
    thumbnail: join(MEDIA_DIRECTORY, `${mediaId}.webp`),
    fingerprint: join(FINGERPRINT_DIRECTORY, `${id}.sha256`),
  };
}

function isUpToDate(exercise: Exercise): boolean {
  const paths = getOutputPaths(exercise);
  return (
    Object.values(paths).every(existsSync) &&
    readFileSync(paths.fingerprint, 'utf8').trim() ===
      calculateFingerprint(exercise.clip, exercise.appearance)
  );
}

async function renderExercise(exercise: Exercise): Promise<void> {
  const { clip, appearance } = exercise;
  const paths = getOutputPaths(exercise);
  const startUsage = process.cpuUsage();
  const scene = createScene(clip, appearance);
  const frames = renderFrames(clip, scene, CLIP_QUALITY);
  const thumbnail = renderThumbnail(clip, scene, THUMBNAIL_QUALITY);
  await encodeVideo({ images: frames, imageSize: CLIP_QUALITY.imageSize }, paths.video);
  await encodeThumbnail(
    { images: [thumbnail], imageSize: THUMBNAIL_QUALITY.imageSize },
    paths.thumbnail,
  );
  mkdirSync(FINGERPRINT_DIRECTORY, { recursive: true });
  writeFileSync(paths.fingerprint, `${calculateFingerprint(clip, appearance)}\n`);

  const { user, system } = process.cpuUsage(startUsage);
  const cpuSeconds = ((user + system) / MICROSECONDS_PER_SECOND).toFixed(1);
  const kilobytes = Math.round(statSync(paths.video).size / BYTES_PER_KILOBYTE);
  console.log(
    `  ${frames.length} frames (${new Set(frames).size} distinct), ${kilobytes} kB, ${cpuSeconds} CPU s without encoding`,
  );
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { force: { type: 'boolean', default: false } },
});

const exercises = await loadExercises(positionals);
const staleExercises = exercises.filter(exercise => values.force || !isUpToDate(exercise));
console.log(`${staleExercises.length} of ${exercises.length} clips need rendering`);
for (const exercise of staleExercises) {
  if (reportValidation(exercise)) {
    await renderExercise(exercise);
  }
}
