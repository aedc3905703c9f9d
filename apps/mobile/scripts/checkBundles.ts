import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { findViolations, PLATFORMS, readBundleReport } from './bundleReport';

const APP_DIRECTORY = path.resolve(__dirname, '..');
const EXPORT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');

function exportBundles(): void {
  const platformArgs = PLATFORMS.flatMap(platform => ['--platform', platform]);
  const args = ['export', ...platformArgs, '--source-maps', '--output-dir', EXPORT_DIRECTORY];
  execFileSync('npx', ['expo', ...args], {
    cwd: APP_DIRECTORY,
    // These bundles are inspected and never run, so the API address is a reserved name.
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.invalid' },
    stdio: 'inherit',
  });
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

exportBundles();

const reports = PLATFORMS.map(platform => readBundleReport(EXPORT_DIRECTORY, platform));
for (const { platform, bytecodeBytes, totalBytes } of reports) {
  console.log(`${platform}: Hermes bytecode ${formatMegabytes(bytecodeBytes)}`);
  console.log(`${platform}: bytecode plus assets ${formatMegabytes(totalBytes)}`);
}

const violations = reports.flatMap(findViolations);
for (const violation of violations) {
  console.error(violation);
}
if (violations.length > 0) {
  process.exitCode = 1;
}
