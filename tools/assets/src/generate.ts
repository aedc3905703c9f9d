import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';
import wavefile from 'wavefile';

import { SOUNDS } from './sounds';
import { SAMPLE_RATE_HZ, synthesizeSound } from './synthesizer';

const SVG_DIRECTORY = path.join(import.meta.dirname, '../svg');
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../../apps/mobile/assets');
const MAX_INT16 = 2 ** 15 - 1;

/** PCM plays on every platform and, unlike AAC or MP3, adds no encoder delay before a cue. */
function encodeWav(samples: number[]): Uint8Array {
  const wav = new wavefile.WaveFile();
  const integerSamples = samples.map(sample => Math.round(sample * MAX_INT16));
  wav.fromScratch(1, SAMPLE_RATE_HZ, '16', integerSamples);
  return wav.toBuffer();
}

function writeAsset(relativePath: string, content: Uint8Array): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, content);
  console.log(`${relativePath}: ${content.length} bytes`);
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  writeAsset(`sounds/${name}.wav`, encodeWav(synthesizeSound(sound)));
}

for (const fileName of readdirSync(SVG_DIRECTORY).filter(name => name.endsWith('.svg'))) {
  const svg = readFileSync(path.join(SVG_DIRECTORY, fileName));
  writeAsset(`images/${path.parse(fileName).name}.png`, new Resvg(svg).render().asPng());
}
