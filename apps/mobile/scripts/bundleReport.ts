import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 6_000_000;
const MAX_TOTAL_BYTES = 8_000_000;
const ENTRY_SOURCE = '/apps/mobile/index.ts';
const NON_PRODUCTION_SOURCE = /(^|\/)(dev|test|e2e)\/|\.test\.tsx?$/;

export const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

type ExportMetadata = {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
};

export type BundleReport = {
  platform: Platform;
  /** The bundled modules as paths from the repository root. */
  sources: string[];
  bytecodeBytes: number;
  /** Bytecode plus assets. */
  totalBytes: number;
};

/** Reads the output of `expo export --source-maps`. */
export function readBundleReport(exportDirectory: string, platform: Platform): BundleReport {
  const readJson = (file: string): unknown =>
    JSON.parse(readFileSync(path.join(exportDirectory, file), 'utf8'));
  const getByteCount = (file: string): number => statSync(path.join(exportDirectory, file)).size;

  const { bundle, assets } = (readJson('metadata.json') as ExportMetadata).fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`) as { sources: string[] };
  const files = new Set([bundle, ...assets.map(asset => asset.path)]);

  return {
    platform,
    sources,
    bytecodeBytes: getByteCount(bundle),
    totalBytes: [...files].reduce((sum, file) => sum + getByteCount(file), 0),
  };
}

/** Returns one message for each release rule that the bundle violates. */
export function findViolations(report: BundleReport): string[] {
  const { platform, sources, bytecodeBytes, totalBytes } = report;
  const violations = sources
    .filter(source => !source.includes('node_modules/') && NON_PRODUCTION_SOURCE.test(source))
    .map(source => `bundle contains ${source}`);

  // Guards against a source map format in which no path could match the pattern.
  if (!sources.includes(ENTRY_SOURCE)) {
    violations.push(`source map lacks ${ENTRY_SOURCE}`);
  }

  if (platform === 'android' && bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`bytecode is ${bytecodeBytes} bytes, above ${MAX_BYTECODE_BYTES}`);
  }
  if (platform === 'android' && totalBytes > MAX_TOTAL_BYTES) {
    violations.push(`bytecode plus assets is ${totalBytes} bytes, above ${MAX_TOTAL_BYTES}`);
  }
  return violations.map(violation => `${platform}: ${violation}`);
}
