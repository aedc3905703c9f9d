import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, rename, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { FRAMES_PER_SECOND } from '../pose/timing';

type FfmpegOptions = Record<string, string | number>;

const VIDEO_OPTIONS: FfmpegOptions = {
  vf: 'scale=out_color_matrix=bt709:out_range=tv:flags=accurate_rnd+full_chroma_int,format=yuv420p',
  'c:v': 'libx264',
  threads: 1,
  preset: 'slow',
  crf: 24,
  'profile:v': 'high',
  level: '3.1',
  g: 300,
  colorspace: 'bt709',
  color_primaries: 'bt709',
  color_trc: 'iec61966-2-1',
  color_range: 'tv',
  movflags: '+faststart',
  f: 'mp4',
};
const THUMBNAIL_OPTIONS: FfmpegOptions = {
  vf: 'scale=256:256:flags=lanczos',
  'c:v': 'libwebp',
  quality: 82,
  f: 'webp',
};

/** Square RGB images of equal size. */
export interface ImageSequence {
  images: Uint8ClampedArray[];
  imageSize: number;
}

function formatOptions(options: FfmpegOptions): string[] {
  return Object.entries(options).flatMap(([name, value]) => [`-${name}`, String(value)]);
}

/** Encodes to a temporary file and renames it, so that `outputPath` is never a partial file. */
async function encodeImages(
  { images, imageSize }: ImageSequence,
  options: FfmpegOptions,
  outputPath: string,
): Promise<void> {
  await mkdir(dirname(outputPath), { recursive: true });
  const temporaryPath = join(dirname(outputPath), `.${basename(outputPath)}.${process.pid}.tmp`);
  const input = {
    loglevel: 'error',
    f: 'rawvideo',
    pix_fmt: 'rgb24',
    s: `${imageSize}x${imageSize}`,
    r: FRAMES_PER_SECOND,
    i: '-',
  };
  const ffmpeg = spawn(
    'ffmpeg',
    [...formatOptions(input), ...formatOptions(options), '-y', temporaryPath],
    { stdio: ['pipe', 'inherit', 'inherit'] },
  );
  try {
    const buffers = images.map(image => Buffer.from(image.buffer));
    await Promise.all([once(ffmpeg, 'close'), pipeline(buffers, ffmpeg.stdin)]);
    if (ffmpeg.exitCode !== 0) {
      throw new Error(`ffmpeg exited with code ${String(ffmpeg.exitCode)} for ${outputPath}`);
    }
    await rename(temporaryPath, outputPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

export function encodeVideo(sequence: ImageSequence, outputPath: string): Promise<void> {
  return encodeImages(sequence, VIDEO_OPTIONS, outputPath);
}

export function encodeThumbnail(sequence: ImageSequence, outputPath: string): Promise<void> {
  return encodeImages(sequence, THUMBNAIL_OPTIONS, outputPath);
}

/** Tiles the images, row by row, into one PNG. */
export function encodeContactSheet(
  sequence: ImageSequence,
  columnCount: number,
  outputPath: string,
): Promise<void> {
  const rowCount = Math.ceil(sequence.images.length / columnCount);
  const options = {
    vf: `tile=${columnCount}x${rowCount}:padding=2`,
    'frames:v': 1,
    'c:v': 'png',
    f: 'image2pipe',
  };
  return encodeImages(sequence, options, outputPath);
}
