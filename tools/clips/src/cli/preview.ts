// Usage: preview [--times 0.5,1.2] [--azimuths 0,180] [--full-quality] <id...>
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { renderSheetTiles } from '../output/contactSheet';
import { encodeContactSheet } from '../output/encoding';
import { listDistinctKeyTimes, listKeyTimes } from '../pose/timing';
import type { Clip } from '../pose/types';
import { CLIP_QUALITY, PREVIEW_QUALITY } from '../render/quality';
import { createScene } from '../render/scene';
import { loadExercises } from './exercises';
import { parseNumberList } from './options';
import { PREVIEW_DIRECTORY } from './paths';
import { reportValidation } from './report';

const SIDE_VIEW = { azimuth: 90, elevation: 3 };
const MAX_COLUMN_COUNT = 6;

/** The distinct key poses and, if they still fit in one row, the pose halfway into each. */
function listPreviewTimes(clip: Clip): number[] {
  const keyTimes = listKeyTimes(clip);
  const distinctTimes = listDistinctKeyTimes(clip);
  const withMidpoints = distinctTimes.flatMap(time =>
    time === 0 ? [time] : [(keyTimes[keyTimes.indexOf(time) - 1] + time) / 2, time],
  );
  return withMidpoints.length <= MAX_COLUMN_COUNT ? withMidpoints : distinctTimes;
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    times: { type: 'string' },
    azimuths: { type: 'string' },
    'full-quality': { type: 'boolean' },
  },
});
if (positionals.length === 0) {
  throw new Error('preview needs at least one exercise id');
}

const exercises = await loadExercises(positionals);
for (const exercise of exercises) {
  reportValidation(exercise);
  console.log(`  "${exercise.instructions}"`);
}

const quality = values['full-quality'] ? CLIP_QUALITY : PREVIEW_QUALITY;
const azimuths = parseNumberList('azimuths', values.azimuths) ?? [SIDE_VIEW.azimuth];
const sections = exercises.map(({ clip, appearance }) => ({
  scene: createScene(clip, appearance),
  times: parseNumberList('times', values.times) ?? listPreviewTimes(clip),
  views: [clip.camera, ...azimuths.map(azimuth => ({ ...SIDE_VIEW, azimuth }))],
}));
const columnCount = Math.min(
  MAX_COLUMN_COUNT,
  Math.max(...sections.map(({ times }) => times.length)),
);
const images = sections.flatMap(section => renderSheetTiles(section, columnCount, quality));
const suffix = positionals.length > 1 ? `+${positionals.length - 1}` : '';
const outputPath = join(PREVIEW_DIRECTORY, `${positionals[0]}${suffix}.png`);
await encodeContactSheet({ images, imageSize: quality.imageSize }, columnCount, outputPath);
console.log(outputPath);
